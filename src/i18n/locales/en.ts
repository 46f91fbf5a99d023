export const en = {
  "tabs": {
    "events": "Events",
    "raids": "Raids",
    "collection": "My Collection",
    "guides": "Guides",
    "settings": "Settings"
  },
  "emptyPane": {
    "events": "Pick an event to see its times and bonuses",
    "raids": "Pick a boss to see its counters",
    "collection": "Pick a creature to see its stats and ranks",
    "guides": "Pick a guide, or ask the assistant",
    "settings": "Pick a setting to change it"
  },
  "back": "Back",
  "close": "Close",
  "cancel": "Cancel",
  "done": "Done",
  "save": "Save",
  "delete": "Delete",
  "undo": "Undo",
  "retry": "Try again",
  "share": "Share",
  "copy": "Copy",
  "copied": "Copied",
  "signIn": "Sign in",
  "openSettings": "Settings",
  "clearSearch": "Clear search",
  "loading": "Loading",
  "sample": "Sample",
  "canBeShiny": "Can be shiny",
  "status": {
    "shiny": "Shiny",
    "shadow": "Shadow",
    "purified": "Purified",
    "lucky": "Lucky",
    "dynamax": "Dynamax",
    "gigantamax": "Gigantamax"
  },
  "lastUpdated": "Last updated {{time}}",
  "stale": {
    "offline": "You’re offline. This is your saved copy.",
    "error": "Couldn’t refresh. This is your saved copy."
  },
  "needsConnection": {
    "title": "Needs connection",
    "message": "Check your connection. This loads as soon as you’re back online."
  },
  "loadFailed": {
    "title": "Couldn’t load this",
    "message": "Dexday isn’t answering right now. Try again in a moment."
  },
  "crash": {
    "title": "Something went wrong",
    "message": "Your saved data is safe. Try again to carry on."
  },
  "linkFailed": "Couldn’t open that link",
  "shareFailed": "Couldn’t open the share sheet",
  "duration": {
    "minutes": "{{minutes}} min",
    "hours": "{{hours}} h",
    "hoursMinutes": "{{hours}} h {{minutes}} min",
    "days": "{{days}} d",
    "daysHours": "{{days}} d {{hours}} h"
  }
};
