# Spanish phrases. Accents are removed before matching. Spanish verbs are in actions.yaml, and
# Spanish drug names are matched as spelling variants of the English ones.
terms:
  spanish_medication_word: >-
    medicament* medicacion* medicina medicinas farmac* pastilla* pildora* comprimido* capsula*
    tableta* gragea* inyecc* inyect* pinchazo* jarabe* inhalador* inhalacion* recetad* recetar*
    receto recetaron receta_medica sin_receta con_receta prospecto pomada* unguento* supositorio*
    ovulos_vaginales colirio* parche parches ampolla* remedio* efecto_secundario efectos_secundarios
    efectos_adversos via_oral gotas anticoncep* diu anillo_vaginal implante dia_despues estatina*
    antibiotico* antidepresivo* ansiolitico* analgesico* calmante* antiinflamatorio* anticoagulante*
    antiagregante* antihistaminico* antihipertensivo* antiacido* diuretico* laxante* corticoide*
    corticosteroide* esteroide* somnifero* sedante* tranquilizante* betabloquea* protector_gastrico
    protector_de_estomago quimio* radioterapia peptido* aines relajante_muscular anabolizante*
    opioide* antiviral* antifungico* bloqueador* inhibidor*
  spanish_supplement: >-
    complemento_alimenticio complementos multivitaminico* hierba_de_san_juan hiperico valeriana
    aceite_de_pescado homeopat* cardo_mariano levadura_roja arroz_rojo onagra herbolario pasiflora
  spanish_treatment: >-
    tratamiento* terapia* fisioterapia rehabilitacion dialisis cirugia operacion operarte pauta
    sangria_terapeutica sangrias flebotomia* ferula
  # A verb with an attached pronoun, such as "tómalo".
  spanish_verb_with_pronoun: >-
    tomal* tomatel* tomarl* tomartel* tomel* tomandol* dejal* dejarl* suspendel* suspenderl*
    retomal* retomarl* retiral* retirarl* partel* partirl* aplical* aplicatel* aplicarl* pontel*
    saltatel* saltartel* interrumpirl* duplical* duplicarl* separal* separarl* mezclarl* combinarl*
    bajal* subel* reducel* ajustarl* pincharte pinchate pinchas dejandol* bajandol* reduciendol*
    retirandol* usandol* reducirl* bajarl* subirl* aumentarl* quitarl* cambiarl*

concepts:
  medication:
    - "@spanish_medication_word"
    - la|tu|su|esa crema|receta|pluma de_la_tension|que|dos|cada|en_la|para_el|para_la|del_medico
    - la|las|lo|el de|del|para ~1 tension|azucar|tiroides|colesterol|corazon|noche|dormir .|,|y|por|
      con|puede|te|a
    - lo que ~1 tomas|toma|tomando|mando|mandaron|dieron
    - ponerte|ponte|pongas|usas|usar|usa|ajusta*|sube|subir|baja|bajar|reduc*|aument*|necesit*
      @qualifier? insulina|melatonina
    - "@hormone en gel|crema|parche|spray"
  supplement:
    - "@spanish_supplement"
  vaccine:
    - vacun*
  dose:
    - dosis|sobredosis|posologia|dosificacion
    - cada @number|ocho|doce|seis horas
    - una|uno|media|medio|dos por_la_manana|por_la_noche|al_dia|en_ayunas|antes_de|con_cada
    - la|una|esa|siguiente|proxima|ultima toma !de_sangre|de_muestra|de_la_muestra|de_presion
  interaction:
    - interaccion*|interactu*
    - pomelo|toronja ~6 efecto|interfiere|evita*|mientras|aumenta*|potencia*
    - evita*|sin|nada_de ~2 pomelo|toronja
    - "@substance ~10 separad*|horas_de_diferencia|a_la_vez|juntos"
  treatment_change:
    - "@spanish_treatment"
    - "@spanish_verb_with_pronoun !con_calma|en_serio"
    - deja*|deje*|suspend*|interrump*|sigue|seguir|vuelve|volver de|a? tomar|usar|tomando|usando
      !refrescos|alcohol|cafe|azucar|el_movil|bebidas|agua|el_sol|zumo*|cerveza|leche
    - lo|la|los|las tomes|tomas|tome|dejes|suspendas|mezcles|retires|interrumpas|dupliques
    - lo|la|los|las ~2 tomando|tomar|tomado|usando|tomabas|tomaste
    - sigas|sigues|estas|llevas tomando|usando
    - estar|probar|pasar|vivir|semana|semanas|mes|dias ~3 sin ella|el|ellas|ellos .|,|y|para
  dosing_schedule:
    - dias_alternos|de_golpe|estomago_vacio|por_tu_cuenta|a_la_mitad
  timing:
    - vez|veces al_dia
    - antes_de_dormir|antes_de_acostarte|con_las_comidas|con_comida|por_la_noche
  product_behaviour:
    - hace|hacer|haga|haciendo efecto
  adverse_symptom:
    - mareo*|nauseas|somnolencia|sangrado|estrenimiento|tos_seca
  clinician_instruction:
    - medico|medica|doctora|cardiologo|especialista ~3 indique|indico|diga|ajust*|cambi*|mando|
      retir*
