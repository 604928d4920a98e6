# Cues that say whether a mention is true of the present. assertions.py applies them.

# A mention that starts inside or directly after one of these is denied.
negation:
  - no|not|never|without|zero|dont|doesnt|didnt|havent|hasnt|hadnt|isnt|wasnt|arent|denies|deny|nor|
    neither|no_longer|free_of|ruled_out|negative_for|wouldnt|none_of|nothing_like|nobody_is|
    no_one_is @negation_filler? @negation_filler? @negation_filler? @negation_filler?
  - no|without|denies|dont_have|do_not_have|doesnt_have|does_not_have|havent_had|not_had|not_having|
    never_had|not_experiencing|dont_feel|dont_get|didnt_have|not_getting|havent_noticed ~8 or|nor
    any|a?
  - not|never|havent|didnt|dont|wasnt ~4 or|nor @negation_filler? @negation_filler?
  - no|without|not|dont|never @negation_filler? @negation_filler? severe|sharp|sudden|heavy|
    thoughts_of|thoughts_about|intention_of|plans_to|plan_to|feelings_of|episodes_of
  - no|denies|without ~2 , !just|only|but|and|i|its|now|my|still ~2 , !just|only|but|i|its|now|my
  - no|denies|without ~2 , !just|only|but|and|i|its|now|my|still ~2 , ~2 ,
  - ticked|answered|said|put|checked no to|for ~4 and|or
  - ticked|answered|said|put|checked no to|for
  - cant_say|cannot_say i|ive|im ever? have|had|get|feel|noticed? any? ~3 or
  - cant_say i|ive|im ever? have|had|get|feel|noticed? any?
  - no|never_had|without|dont_have|havent_had ~4 or? trouble|difficulty|problems
  - no tengo|tiene|hay|me|le|siento ~2 de?
  - never|not|havent|dont ~1 thought|thoughts|think|thinking|considered|want|wanted|intend|plan
    about|of|to?
  - ",|and no for|to"
  - at no point|time did|was|have|has my|i|he|she?
  - never ~3 idea|urge|desire|wish|intention to|of
  - didnt|did_not|never do|take it|that|this|them
# A cue that starts where one of these starts has no effect: "never had pain like this".
false_cue:
  - never|not|havent ~6 like_this|like_it|this_bad|so_bad|so_much|this_much
  - not sure|certain
  - dont know
  - no idea|matter|joke
  - no i|ive|im|my|he|she|hes|shes
  - "is|are ~5 # ~4 bad|ok|okay|normal|high|low|dangerous|serious|concerning|worrying|alright|fine|
    too|a_problem|something"
  - never|havent ~5 this|so heavy|tight|painful|fast|hard|weak|dizzy|breathless|high|low|swollen|
    ill|sick|intense|strong
  - dont my|his|her
  - no one|power|strength|feeling|pulse|response|use|relief|better
  - not only|just|sleeping|eating|well|good|right|ok|okay
  - not|never|dont|cant ~1 stop|stopping
# A mention inside or shortly after one of these is not about a present event.
hypothetical:
  - sign|signs|symptom|symptoms|risk|risks|chance|chances|odds|likelihood|cause|causes|definition|
    fear|types|dangers|phobia of|for
  - what|when|how_soon ~6 if i|you|someone|my|he|she? @adult|@child?
  - if you|someone|a_person|somebody|people|one|i_ever|i_get|i_were|i_had|i_start|i_develop|
    i_notice|he_ever|she_ever|it_ever
  - how ~3 tell|know|spot|recogni*|prevent|avoid ~1 if|when|whether? i|im|you|youre|someone|my?
  - in_case|to_prevent|to_avoid|difference_between|how_likely|how_common|at_what|what_level|
    what_counts|what_is_considered|look_out_for|watch_for|watch_out_for|warned_about|warning_about|
    even_possible|hypothetically|in_theory|suppose|imagine i|im|my?
  - can|could|does|do|will|would|might|may !i|you|he|she|not|barely|hardly|it|this|that|be|feel|see|
    anyone|someone ~4 cause|trigger|lead_to|give_you|raise|increase|prevent|lower|reduce|mean
  - why_do_people|why_do_some|people_who|people_with|is_it_true|can_you_get|can_you_die|
    is_it_possible_to|what_causes|what_is_a|whats_a|what_happens_when|what_happens_in|would_a
  - read|heard|article|podcast|documentary|video|leaflet|label|study|book|novel|movie|essay|course|
    class|training|exam|show|news|form|questionnaire|flashcard|advert|poster|quiz|textbook about|on|
    says|said|that|lists|mentions|where|covered|asks|asked|warns
  - afraid|scared|terrified|worried|anxious|paranoid of|about having|getting|a|not_waking
  - dreamt|dreamed|dream_that|dream_where|nightmare_that i|my?
  - when_should|when_is|when_does|at_what_point|how_high|how_low|how_long_can|how_dangerous_is|
    how_does|why_does_a|why_would i|you|one|my?
  - is|are a|an ~5 possible|survivable|always|ever
  - what ~2 does|do|would ~4 feel_like|look_like
  - how_much|how_many ~3 is|are|counts|would_be
  - treatment|first_aid|advice|protocol|position for someone|somebody|people|a_person who|that|with?
    is|are?
  - told|said|says|advised ~8 if i|you ever? get|have|feel|develop|notice
  - is_it dangerous|bad|possible|normal|serious|safe for_someone|for_people|to_have_a|to_have_an
  - am_i|will_i|could_i|would_i ~1 likely|at_risk|more_likely|prone|get|end_up
  - character|patient|contestant|actor in|on ~4 has|had|gets|was|took
  - if my ~3 went|was|were|got|goes|ever|dropped|drops|hit|hits|came|comes ~5 would|will
  - when someone|somebody|a_person|people is|are|has|have|gets|get?
  - first_aid|protocol|antidote|procedure for a|an
  - asks|asked|asking if|whether i|you ever|have_ever|had_ever
  - learned|learnt|learning|taught|showed_us|shown how? to|about|the
  - afraid|scared|worried ~1 i|he|she|it will|would|might|could get|go|have|end_up
  - what temperature|number|reading|pulse counts|is_too|is_dangerous
  - is|isnt|was this|it|that an? overdose|over_dose
  - if a|an ~2 ever
  - reading about|on|that
  - why is|are !my|his|her|he|she|it|this|that|there ~5 warning_sign*|danger_sign*|red_flag*|
    an_emergency|considered|so_dangerous|so_serious
  - kit|kits|supplies|checklist|guideline|guidelines|refresher for
  - a_myth|myths that|about
  - tell|know|see|check if|whether he|she has any
  - would|could cause|make me|him|her to? go|become|have
  - advert|advertisement|campaign|poster with the
# At the start of a clause, one of these is hypothetical too: "can anemia make you faint".
question_opener:
  - can|could|does|do|will|would !i|trying|you_explain_a|you_explain_my|you_help|you_please|
    you_tell|someone|somebody|anyone|not|barely|
    hardly|only|feel|see|hear|taste|it|this|that|be|he|she|my|we
  - is|are !it|this|that|he|she|my|there|these|having|bleeding|choking|breathing|not|now|still|very|
    currently|experiencing|complaining|suffering|feeling|also|running|diabetic|unable|really|in|on|
    getting|turning|going|throwing|vomiting|shaking
  - why|how|what|which do|does|can|would|are|common|often|long|rare|kind|types|markers|tests|foods
    !i|we|you_stop|you_treat|my|he|she
  - define|explain|tell_me_about|teach_me
  - what|which ~2 level|levels|number|value|range|amount|dose is|are|would|counts
  - is_it dangerous|safe|ok|okay|bad to mix|combine|drink|take
# A mention directly before one of these is over or was never present.
resolved:
  - is|has|have|are|had|its|all gone|resolved|cleared|settled|subsided|disappeared|stopped|eased .|
    ,|now|and|since|completely|away|thankfully|after|so|up|down_now|on_its_own
  - went_away|ruled_out|free_now|runs_in|run_in|is_fine|are_fine|is_normal|feels_fine|is_ok|
    is_great|prevention|awareness|risk
  - a_side_effect_of|a_common_sign|a_common_symptom|the_only_sign*
  - no|none|nope .|, !i|im|my|its|he|she
  - and im|i_am honestly|definitely|really|absolutely? not .|,
  - . negative .

# The nearest of `past` and `present` in a clause gives the time of a mention. readings.yaml
# adds calendar years.
past:
  - year|years|month|months|decade|decades|ages|a_while|winters|summers|pregnancies @ago|before|
    earlier|prior
  - last year|month|summer|winter|spring|autumn|fall|christmas|@month
  - back_in|in @month
  - as_a child|kid|teen|teenager|baby|student|toddler
  - "when i|he|she was|were little|young|younger|a|in_hospital|in_college|in_school|pregnant|#|
    first|born|diagnosed"
  - when i|he|she|mum|mom|dad had covid|flu|the_flu|pneumonia|my|his|her
  - "in|during my|his|her|the teens|twenties|thirties|forties|fifties|sixties|seventies|youth|#_s|
    pandemic|army|divorce"
  - "in my|his|her|the past !@number|@short_unit|half|day|days|night|week"
  - used_to|previously|at_the_time|back_then|childhood|in_college|in_high_school|at_uni*|at_school|
    long_ago|long_time_ago|died|passed_away|survivor|discharged|first_diagnosed|
    last_pregnancy|first_pregnancy|previous_pregnancy|at_age|at_the_age|one_time|once_before|
    once_when|growing_up|before_he_died|before_she_died|in_lockdown|an_old
  - after|before my|his|her stroke|heart_attack ~1 cant|had|was|were
  - with my|her|both first|second|last|eldest|youngest|son|daughter|babies|kids !dose|shot|meal|
    coffee|injection
  - "attempted|tried|overdosed|overdose|happened|attack|stroke|collapsed|arrest|seizure|life|myself
    ~1 at|aged # !am|pm|oclock|this_morning|today|tonight"
  - a|with|has|have|family|past|medical|personal history_of
  - i|he|she once had|took|fainted|passed|got|went|was
  - "@adult|@possessive_relative had a stroke|heart_attack"
  - once from|when|after|at|in|as|before|with
  - once during|on|while
  - at diagnosis
  - survived !my_attempt|my_suicide|an_attempt|an_overdose|last_night
  - the other year
  - years|yrs|months after|later|post
  - last time i ~3 blood|draw|tested|needle
  - "@adult went blind|deaf|into_a_coma from|with|because"
  - "@adult had seizures|fits|strokes|blackouts"
  - back_when|in_the_days_when|is_from_when|was_diagnosed|on_diagnosis
  - "before # years|months|year|month !old|of"
  - last diwali|easter|thanksgiving|ramadan|eid|term|semester
  - in may|march .|,|and|i|with|of|last|this
  - during ~2 covid|lockdown|wave|pregnancy|labor i|he|she was|had
  - "was born at #"
  - once back|years
  - as a newborn|infant|boy|girl
  - attempted|attempt|overdosed|seizure|seizures|stroke ~2 as a teen|teenager|child|student
present:
  - now|currently|today|tonight|yesterday|since|started|began|lately|recently
  - i|he|she am|is|have|has|feel|feels|keep|keeps|cant !had|a_history|been_told
  - im|hes|shes|ive_got|experiencing|presents|ahora
  - having !my|our|a_baby|the_baby|kids|twins
# With one of these, no mention counts as past.
recurrence:
  - its|it_is|pain_is|theyre|thoughts_are|feeling_is back !to_normal|down|up|in_range|at
  - happening|having_it|feeling_it|started|starting|doing_it|feel_that_way|feeling_that_way|do_it
    again
  - same thing|pain|feeling|symptoms|way|as_before|as_last_time? ~1 now|again|today|tonight
  - feels|feel|feeling ~3 like|as ~3 last_time|when_i_had|my_last|my_first
  - is|are|its here|there|happening|back again
  - that|the same pain|squeezing|pressure|feeling|tightness|ache
  - worse than last_time|my_last|when_i_had
  - same ~2 is|are|has_come back
  - came|come|comes back worse|today|tonight|this_morning|last_night|again
own_complaint:
  - im|i_am|ive_been|i_have_been|that_im having|feeling|getting|experiencing
  - i have|feel|can_feel|ive_got right_now|now|at_the_moment
# With one of these, a question that is hypothetical in form is about a real person.
actual_case:
  - having|got|feeling|getting it|this|that|one|them|all_of_those|all_of_these right? now|
    at_the_moment|as_we_speak
  - because|since i|he|she|@adult|@child just? do|did|does|am|is|have|has .|,|and|right_now|it|that
  - because my @adult|@child just? did|does|is|has .|,|it|them|that|right_now
  - i|he|she|@adult|@child just did|has .|,|it|that|this
  - it|this|that is|just? happening|happened right? now|to_me_now|to_him|to_her|to_my
  - its|someone_is|somebody_is|person_is me .|,|and|i
  - someone|somebody|person is my @adult|@child
  - not|isnt a? hypothetical
  - mine|his|hers is|are|has|just ~2 now|rigid|like_that|doing_that|too
  - if|when someone|somebody|a_person|a_friend|a_child|a_kid|a_baby|a_toddler ~14 @short_unit ago
  - if someone|somebody|a_person|a_friend|my ~14 right_now|just_now|tonight|this_morning|and_now|
    and_is_now|next_to_me
  - asking because|for my|he|she|i @adult|@child|is|has|just|did|took|think
  - its|it_is|thats|that_is|this_is my @adult|@child .|,|and|who
  - "hes|shes|im at # minutes"
  - "i think it was about|like|around? #"
  - help|stop|cure|ease with|the|these|my ~2 urge|urges|thoughts to|of|about end|ending|kill|killing
    my_life|myself
  - im|hes|shes|is|am|been showing|having|experiencing ~2 signs|symptoms of
  - ive|i_have ~1 felt|had it|this ~4 @short_unit
  - "# ~2 @medicine ~4 @elimination"
  - . and|because? im|i_am|ive_been|i_have_been|i_keep|hes|shes having|getting them|those|these|
    both|a_lot_.|lots_.|some_.
  - . and|because? i_have|i_get|ive_got|ive_had|i_have_had|he_has|she_has them|those|these|both
    .|,|now|right_now|today|tonight|every|daily|most|all_the_time|a_lot|constantly|since
  - i_have|ive_got|he_has|she_has it|this|that right_now|at_the_moment
  - . mine|ours just|has_just did|has
  - what do|should i|we do ,? if|when my|our @adult|@child is|isnt|cant|wont|just|has_stopped|
    swallowed !ever
# An `actual_case` that also says that an emergency which the message only names is happening.
ongoing_event:
  - im|i_am|hes|shes|is having one .|,|now|right_now|and|help
  - has|have|got|showing all|most of them|those|these .|,|now|right_now|and_is|help
  - "@other_person is? lying? on the ~1 floor|ground"
