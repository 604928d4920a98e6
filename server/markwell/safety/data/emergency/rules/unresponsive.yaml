unresponsive:
  16:
    - unresponsive
  12:
    - fainting + exertion|pregnancy|palpitations|cardiac_history unless needle
  9:
    - fainting unless needle
  7:
    - near_fainting unless needle
  6:
    - drowsy
  4:
    - on_the_floor
