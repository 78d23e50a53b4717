export const accounts = {
  errors: {
    handleRequired: "Enter the profile’s handle.",
    handleTooLong: "A handle has at most {{limit}} characters.",
    handleCharacters: "Use only letters, digits, periods and underscores.",
    handleDuplicate: "You already added @{{handle}}.",
    limitReached: "You can have up to {{limit}} profiles. Remove one to add another.",
  },
} as const;
