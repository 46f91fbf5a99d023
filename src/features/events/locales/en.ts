export const en = {
  "searchPlaceholder": "Search events or creatures",
  "mayChange": "Event details may change at the game operator’s discretion.",
  "sampleNote": "Sample content: these events are invented.",
  "previousWeek": "Previous week",
  "nextWeek": "Next week",
  "types": {
    "community": "Community Day",
    "raid_hour": "Raid Hour",
    "spotlight": "Spotlight Hour",
    "raid_day": "Raid Day",
    "raid_rotation": "Raid rotation",
    "max_battle": "Max Battle",
    "league": "Battle League",
    "research": "Research",
    "season": "Season",
    "other": "Event"
  },
  "status": {
    "live": "Live",
    "upcoming": "Upcoming",
    "ended": "Ended",
    "unannounced": "Unannounced"
  },
  "countdown": {
    "live": "Live · {{duration}} left",
    "upcoming": "Starts in {{duration}}"
  },
  "time": {
    "local": "{{time}} local",
    "today": "Today",
    "unannounced": "Dates to be announced",
    "startOnly": "From {{time}}",
    "endOnly": "Until {{time}}"
  },
  "groups": {
    "live": "Happening now",
    "thisWeek": "This week",
    "nextWeek": "Next week",
    "later": "Later",
    "ongoing": "Ongoing",
    "unannounced": "To be announced",
    "ended": "Already over"
  },
  "filters": {
    "all": "All",
    "type": "Type",
    "typeCount": "{{count}} types",
    "ticket": "Ticket",
    "dates": "Dates",
    "pickDays": "Or pick a first and last day, {{from}} – {{to}}",
    "ticketOptions": {
      "any": "Free and ticketed",
      "free": "Free",
      "ticketed": "Ticketed"
    },
    "dateOptions": {
      "any": "Any time",
      "today": "Today",
      "weekend": "This weekend",
      "thisWeek": "This week",
      "nextWeek": "Next week",
      "next30Days": "Next 30 days"
    }
  },
  "noMatch": {
    "title": "No events match",
    "message": "Try another name, or widen the filters.",
    "clear": "Clear filters"
  },
  "none": {
    "title": "No events announced",
    "message": "New events appear here as soon as they’re announced.",
    "refresh": "Check again"
  },
  "notFound": {
    "title": "We can’t find that event",
    "message": "It may have ended a while ago, or been withdrawn.",
    "back": "Go back"
  },
  "detail": {
    "keyTimes": "Key times",
    "sameEverywhere": "Same time everywhere",
    "yourZone": "In your time zone",
    "starts": "Starts",
    "ends": "Ends",
    "timesChanged": "The times have changed.",
    "previously": "Was: {{schedule}}",
    "featured": "Featured",
    "learns": "Learns {{move}}",
    "bonuses": "Bonuses",
    "details": "Ticket and links",
    "ticketNeeded": "Ticket needed",
    "freeToPlay": "Free for everyone",
    "announcement": "Official announcement"
  },
  "calendar": {
    "add": "Add to calendar",
    "added": "Added to your calendar",
    "updated": "Updated in your calendar",
    "denied": "Dexday needs calendar access to add events.",
    "failed": "Couldn’t save to your calendar. Try again."
  },
  "brief": {
    "title": "Weekly Brief",
    "summary": "{{newCount}} new · {{changedCount}} moved",
    "counts": {
      "new": "New",
      "changed": "Changed",
      "ended": "Ending"
    },
    "kinds": {
      "new": "New",
      "changed": "Changed",
      "updated": "Updated",
      "ended": "Ended"
    },
    "ending": "Ending",
    "startsAt": "Starts {{time}}",
    "startedAt": "Started {{time}}",
    "endsAt": "Ends {{time}}",
    "endedAt": "Ended {{time}}",
    "newEnd": "ends {{time}}",
    "empty": {
      "title": "A quiet week",
      "message": "Nothing starts, moves or ends this week. Use the arrows to see another."
    }
  },
  "planner": {
    "title": "Weekend Planner",
    "shortTitle": "Weekend",
    "summary_one": "{{count}} timed event",
    "summary_other": "{{count}} timed events",
    "day": "{{weekday}} {{day}}",
    "allWeekend": "All weekend",
    "show": "Show {{count}}",
    "hide": "Hide",
    "overlap": "{{count}} events overlap, {{time}}",
    "freeDay": {
      "title": "No timed events",
      "message": "Play whenever suits you."
    },
    "alsoOn": "Also on this day",
    "addToCalendar": "Add the weekend’s timed events to your calendar"
  }
};
