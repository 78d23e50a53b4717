export const settings = {
  sections: {
    reminders: "Reminders",
    data: "Your data",
    general: "General",
  },
  signedInAs: "Signed in as {{email}}",
  version: "Rollcue {{version}}",
  keepOpen: "Keep Rollcue open until this finishes.",
  reminders: {
    notifications: "Notifications",
    exactAlarms: "Exact alarms",
    on: "On",
    off: "Off",
    notificationsOff: "Reminders appear only in the app.",
    exactAlarmsOff: "Reminders can arrive late.",
  },
  language: {
    title: "Language",
    system: "Same as phone",
  },
  backup: {
    create: "Create a backup",
    progress: "Creating your backup",
    footnote:
      "Your lists and photos are only on this phone. A backup is one file that you can save anywhere and restore on another phone.",
    unreadableList:
      "A saved list can’t be read. Import that profile’s data again, then create the backup.",
  },
  restore: {
    action: "Restore from a backup",
    checking: "Checking the backup",
    title: "Restore this backup?",
    createdAt: "Created {{date}} at {{time}}",
    currentColumn: "Now",
    backupColumn: "Backup",
    warning:
      "This replaces all your Rollcue data on this phone. Anything that isn’t in the backup is deleted.",
    confirm: "Restore",
    replace: "Replace my data",
    progress: "Restoring your backup",
    done: "Backup restored.",
    failed: "Nothing was restored",
    chooseFile: "Choose a file",
    errors: {
      unrecognized:
        "This file isn’t a complete Rollcue backup. Look for a ZIP file whose name starts with “rollcue-backup”.",
      damaged:
        "This backup is damaged. Try another copy or an earlier backup. Your data is unchanged.",
      newerVersion: "A newer version of Rollcue made this backup. Update the app, then try again.",
    },
  },
  counts: {
    profiles: "Profiles",
    imports: "Imports",
    queuedPosts: "Queued posts",
    postedPosts: "Posted",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    confirm: "Yes, sign out",
    message:
      "Your profiles, lists and photos stay on this phone. Reminders stop until you sign in again with the same e-mail.",
  },
  deleteData: {
    action: "Delete all data",
    title: "Delete all data?",
    message:
      "This erases your profiles, lists, queued photos and reminders from this phone, and signs you out. Only a backup can bring them back. Instagram isn’t affected.",
    confirm: "Delete everything",
  },
  deleteAccount: {
    action: "Delete account",
    title: "Delete your Rollcue account?",
    message:
      "This removes {{email}} from our server and erases all your data from this phone. It can’t be undone. Instagram isn’t affected.",
    confirm: "Delete my account",
    unreachable: "Deleting your account needs the network. Check your connection and try again.",
    codeTitle: "Confirm it’s you",
    codeMessage:
      "Your sign-in has expired. Entering the new code deletes your account and all its data.",
  },
  storedData: {
    title: "What is stored where",
    introduction: "Rollcue works on your phone. It goes online only for your sign-in.",
    phone: {
      title: "On this phone",
      message:
        "Your profiles, follower lists, photos, captions and reminders. Someone else who signs in here sees none of them.",
    },
    server: {
      title: "On our server",
      message:
        "Your e-mail address, the date you joined, and your current sign-ins and codes. “Delete account” removes your account there.",
    },
    backups: {
      title: "In backups",
      message:
        "A backup file holds your data, but not your sign-in. It isn’t encrypted, so keep it somewhere private. Your phone’s own iCloud or Google backup can include your data too.",
    },
    nowhere: {
      title: "Nowhere",
      message:
        "Your Instagram password: Rollcue never asks for it. There are no ads and no tracking.",
    },
  },
  recovery: {
    unreadable: {
      title: "Your data can’t be opened",
      message:
        "Rollcue couldn’t read something it saved on this phone. Nothing was changed or deleted. Restarting your phone can help.",
    },
    newerVersion: {
      title: "Update Rollcue to continue",
      message:
        "A newer version of Rollcue saved your data. It’s all still here, and it opens once you update the app.",
    },
    otherOptions: "Other options",
    signInAgain: "Signing out and in again keeps your data and can fix this.",
  },
} as const;
