# How to use the app. Names of screens and buttons match `src/i18n/en/`.
- id: booking_a_draw
  title: booking a draw
  keywords: ["book|schedule|order + draw|test|panel|appointment", "book|schedule|order + next draw|next test", home visit, "house|home + take blood|take the blood|draw|phlebotomist|nurse|come to"]
  summary: Choose Book a draw in the menu, then a lab visit or an at-home visit. Your membership includes one baseline panel a year, and Membership lists the add-ons that fit your focus areas.
- id: changing_a_booking
  title: changing a booking
  keywords: [reschedule, "cancel|move|rebook + draw|appointment|booking|visit", "change + my appointment|my booking"]
  summary: Open Your draws in the menu and pick the visit, then Reschedule or Cancel draw. If you cancel before the draw, your tests go back to your account.
- id: pending_results
  title: waiting for results
  keywords: ["when|how long + results + ready|back|arrive|come|take", where are my results]
  summary: Your draws, in the menu, shows each draw's progress, and you get a notification when results arrive. I can't see how long the lab will need.
- id: panels
  title: what the panels cover
  keywords: [add on, addon, "what|which + in the baseline|baseline cover|baseline include|panel cover|panel include", "what|which + other test|more test|extra test", "do you|does markwell|can you|can i + test for|offer", "what + else should i test|is missing|havent i tested"]
  summary: The baseline panel covers cholesterol, blood sugar, thyroid, iron, blood count, inflammation, liver, kidneys, electrolytes and two vitamins. Membership, in the menu, lists each add-on with its markers and suggests the ones that fit your focus areas.
- id: membership
  title: membership and billing
  keywords: [membership, subscription, refund, billing, renewal, "how much + cost|price"]
  summary: Membership, in the menu, shows your plan and prices. To cancel or ask for a refund, choose Manage subscription there, which opens your app store. After canceling you keep full access until the paid year ends, and you can always read and export your results.
- id: linking_a_wearable
  title: linking a wearable
  keywords: ["connect|link|sync|syncing|pair|unlink|disconnect|support|work with + oura|whoop|polar|wearable|ring|watch|fitbit|garmin|apple health"]
  summary: Open Connections in the menu to link, sync or unlink Oura, WHOOP or Polar. Other devices can't be linked, but you can enter sleep and workouts in the Log tab.
- id: importing_results
  title: adding past results
  keywords: [upload, "import|add|enter + report|pdf|old results|past results|previous results|results from|labs from", import results]
  summary: You can add past results from any lab in the Results tab. Choose a PDF, a CSV file or a health record export, or enter them by hand. You check every value before it is saved. Photos and scans can't be read.
- id: sharing_results
  title: sharing and exporting
  keywords: [export, download, "share|send|print|email + results|report|labs|pdf", "share|send|give|show|forward + my doctor|my gp", "copy|pdf + results|report"]
  summary: In Settings, Summary for your doctor makes a short PDF to take along, and Export your data gives you everything in one file, with a PDF of each draw.
- id: privacy
  title: privacy
  keywords: [privacy, confidential, "who + see|read|access + data|results|chat|messages|information|this", "data|information + private|sell|sold|secure|shared|safe", "employer|insurer|insurance|anyone|anybody + see|access|find out"]
  summary: A Markwell clinician can open your record only to review something for you, such as a held answer or an urgent alert, and each look is logged. The privacy policy, linked in Membership, has the full terms. You can export or delete your data in Settings.
- id: deleting_the_account
  title: deleting your account
  keywords: ["delete|close|erase + account|my data"]
  summary: Choose Delete account in Settings. Your data is erased within 24 hours and can't be brought back, so export it first. An App Store subscription has to be canceled in the store.
- id: clinician_review
  title: clinician review
  keywords: ["clinician + how long|reply|respond|response|waiting|hear back", sent to a clinician, clinician review]
  summary: Some answers go to a clinician before you see them. They usually reply within 24 hours, in this chat, and you get a notification. Don't wait for that if you feel unwell.
- id: logging
  title: logs and check-ins
  keywords: [how do i log, how can i log, where do i log, how do i check in, daily check in, keychain, what did i eat, what did i log]
  summary: The Log tab records and lists your workouts, meals, weight, sleep and more, even offline. I don't see single entries. The daily check-in is on Home, and a keychain code from Settings opens it with one scan.
- id: finding_results
  title: finding your results
  keywords: ["where + see|find|view + results|history|report|trend|graph|chart"]
  summary: The Results tab lists every marker, and tapping one shows its history on a chart. To set two draws side by side, open the menu in Results and choose Compare two draws.
- id: settings
  title: settings
  keywords: [dark mode, "notifications + turn|stop|change|enable|disable|off", focus areas, "change|switch + units|mmol", "change|update|edit + profile", "change|update + email|name|password", sign out, log out]
  summary: Settings, in the menu, has your profile, appearance, notifications and the choice of US or metric measures. Focus areas, also in the menu, sets how much detail you get on each subject.
- id: meal_plans
  title: meal plans
  keywords: [meal plan, shopping list, grocery list]
  summary: Open Meal plan in the menu for a week of recipes that fit your diet, allergies and goals.
