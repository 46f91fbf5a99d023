export const en = {
  "title": "Assistant",
  "remaining_one": "{{count}} left",
  "remaining_other": "{{count}} left",
  "placeholder": "Ask about events, raids or moves",
  "question": "Your question",
  "send": "Send",
  "signIn": {
    "title": "Sign in to ask the assistant",
    "message": "Get answers about events, raids and moves, with their sources."
  },
  "welcome": {
    "title": "What do you want to know?",
    "message": "Answers come from Dexday’s records, with their sources."
  },
  "examples": {
    "event": "What’s on this weekend?",
    "boss": "What beats Rayquaza?",
    "move": "Best moves for Metagross?",
    "egg": "What hatches from 10 km eggs?"
  },
  "quota": {
    "title": "Today’s questions",
    "summary": "{{remaining}} of {{limit}} questions left",
    "reset": "Resets {{day}} at {{time}}",
    "usedUp": "You’ve used today’s {{limit}} questions"
  },
  "offline": "You can read earlier answers while you’re offline.",
  "failed": {
    "error": "No answer arrived. Trying again won’t count twice.",
    "limit": "This question went over the daily limit."
  },
  "sources": "Sources",
  "showAll": "Show all {{total}}",
  "showLess": "Show less",
  "verified": "Verified",
  "lockedCounters": "{{total}} more with Dexday Plus",
  "lockedTeam": "Counter team with Dexday Plus",
  "clear": {
    "action": "Clear history",
    "title": "Clear the history?",
    "message": "Your questions and answers are kept only on this phone, so they can’t be restored.",
    "confirm": "Clear"
  },
  "record": {
    "attack": "Attack",
    "defense": "Defense",
    "stamina": "Stamina",
    "maxCp": "Max CP {{cp}} at level {{level}}",
    "weakTo": "Weak to",
    "resists": "Resists",
    "strongAgainst": "Super effective against",
    "fastMoves": "Fast attacks",
    "chargedMoves": "Charged attacks",
    "eliteMoves": "Elite moves",
    "fast": "Fast attack, in raids",
    "charged": "Charged attack, in raids",
    "power": "Power",
    "energy": "Energy",
    "seconds": "Seconds",
    "missing": "This record is newer than the game data on this phone."
  }
};
