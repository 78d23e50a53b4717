export const editor = {
  errors: { photoUnreadable: "This photo can’t be read. Choose another one." },
} as const;
