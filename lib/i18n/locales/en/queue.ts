export const queue = {
  errors: {
    timeTooEarly: "Pick a time at least {{minutes}} minutes from now.",
    timeTooLate: "Pick a time within the next {{days}} days.",
    captionTooLong: "A caption has at most {{limit, number}} characters.",
    limitReached: "You can schedule up to {{limit}} posts at a time. Post or delete one first.",
    limitExceeded:
      "You can schedule up to {{limit}} posts at a time. There’s room for {{availableCount}} more.",
    profileMissing: "This profile was removed. Choose another one.",
    postMissing: "This post was deleted.",
    alreadyPosted: "This post is already marked as posted.",
    snoozeLimit: "You’ve put this off {{limit}} times. Pick a new time for it.",
    swapUnscheduled: "Only scheduled posts can swap times.",
  },
} as const;
