unresponsive:
  16:
    - unresponsive
  12:
    - fainting + exertion|pregnancy|palpitations|cardiac_history unless needle
    - fainting + breathless|low_pressure|loss_of_continence|vomiting|fever|bleeding unless needle
    - repeated_fainting + acute|acute_time|recent
  10:
    - fainting + acute|acute_time unless needle
    - excessive_sleep + high_fever|confusion|jaundice
  9:
    - fainting|repeated_fainting unless needle
  8:
    - drowsy + witnessed + acute|acute_time
  7:
    - near_fainting unless needle
  6:
    - drowsy
  4:
    - on_the_floor
    - excessive_sleep + witnessed
