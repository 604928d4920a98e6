# Medicines that share an allergy. An allergy to one name warns on a question about any other.
beta_lactams: >-
  penicillin amoxicillin amoxil ampicillin augmentin amoxiclav flucloxacillin dicloxacillin
  piperacillin cephalosporin cephalexin cefalexin keflex cefdinir cefuroxime ceftriaxone
sulfonamides: sulfa sulpha sulfonamide sulfamethoxazole bactrim septra septrin trimoxazole sulfasalazine
macrolides: macrolide erythromycin azithromycin zithromax clarithromycin
quinolones: quinolone fluoroquinolone ciprofloxacin cipro levofloxacin moxifloxacin
tetracyclines: tetracycline doxycycline minocycline lymecycline
nsaids: nsaid aspirin ibuprofen advil motrin nurofen naproxen aleve diclofenac voltaren meloxicam celecoxib
acetaminophen: acetaminophen paracetamol tylenol panadol
opioids: opioid opiate codeine morphine hydrocodone oxycodone tramadol
ace_inhibitors: lisinopril ramipril enalapril perindopril
statins: statin atorvastatin lipitor rosuvastatin crestor simvastatin pravastatin
