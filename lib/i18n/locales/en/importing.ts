export const importing = {
  title: "Import data",
  chooseFiles: "Choose files",
  later: "I’ll come back later",
  privacy: "Your files are read on this phone and never uploaded.",
  steps: {
    request: {
      title: "Request your export",
      message: "In Instagram, tap “Create export”, choose @{{handle}}, then “Export to device”.",
      action: "Open Instagram’s export page",
    },
    settings: {
      title: "Change three settings",
      message: "The defaults leave out older followers and make the export too large.",
    },
    download: {
      title: "Come back with the ZIP",
      message:
        "Instagram takes minutes to hours, so you can leave. Download the ZIP within four days, then tap Import on the Accounts tab.",
    },
  },
  settings: {
    information: {
      label: "Information",
      value: "Only “Followers and following”",
    },
    dateRange: {
      label: "Date range",
      value: "All time",
    },
    format: {
      label: "Format",
      value: "JSON",
    },
  },
  reading: {
    title: "Reading your export",
    message: "Nothing changes until you confirm.",
  },
  preview: {
    title: "Check your import",
    previousCount: "Before: {{value}}",
    details: "Details",
    oldest: "Earliest date",
    newest: "Latest date",
    noDate: "Unknown",
    exported: "Exported on",
    pendingActions: "Pending actions to clear",
    pendingActionsHint: "The export replaces the follows and unfollows you marked.",
    firstImport: "Your lists are saved on this phone only.",
    replacement:
      "This replaces the lists you imported on {{date}}. Your queued photos aren’t affected.",
    confirm: "Confirm import",
    discard: "Choose other files",
  },
  warnings: {
    empty_list: {
      title: "A list is empty",
      message:
        "That’s normal for a new profile. Otherwise, request the export again with the date range “All time”.",
    },
    partial_date_range: {
      title: "Older followers may be missing",
      message:
        "This export seems to cover a year or less, so mutuals can show up as Non Followers. Request it again with “All time” before you unfollow anyone.",
    },
    skipped_entries: {
      title: "Some entries were left out",
      message:
        "They are deleted accounts or have no handle, so the counts can be a little lower than in Instagram. You can go ahead.",
    },
    lowRetention: {
      title: "Most previous followers are missing",
      message:
        "This export has {{retainedCount, number}} of the previous {{previousCount, number}}. Check that it belongs to @{{handle}} and covers “All time”.",
    },
    fullLastShard: {
      title: "There may be more followers files",
      message:
        "Instagram splits long lists into numbered files, and your last one is full. Choose all of them, or the ZIP.",
    },
    olderExport: {
      title: "This export is older than your lists",
      message: "You already imported a newer one. Check that you chose the latest download.",
    },
  },
  missing: {
    missing_followers: "Your Followers list is missing",
    missing_following: "Your Following list is missing",
    missing_shard: "Part of a list is missing",
    message: "Add {{fileName}} from the same export. The files you chose are kept.",
    files: "Files",
    badge: "Missing",
    footnote:
      "In the unzipped export, look in the folder followers_and_following. If it has several followers files, add them all.",
    add: "Add files",
    clear: "Start over",
  },
  mismatch: {
    title: "This is another profile’s export",
    knownProfile: "It belongs to @{{ownerHandle}}, not @{{handle}}.",
    unknownProfile:
      "It belongs to @{{ownerHandle}}, not @{{handle}}. Choose another file, or edit the handle if it has changed.",
    resolved: "The handle now matches the export.",
    retry: "Import for @{{ownerHandle}}",
    edit: "Edit handle",
  },
  errors: {
    file_too_large: {
      title: "File too large",
      message:
        "{{fileName}} is over {{limit}} MB. Export only “Followers and following”, or unzip the export and choose the followers and following files.",
    },
    totalTooLarge:
      "Together the lists are over {{limit}} MB, which is about a million followers. Choose each file only once, and from one export.",
    empty_file: {
      title: "Empty file",
      message: "{{fileName}} has no content. Download the export from Instagram again.",
    },
    unreadable_file: {
      title: "Couldn’t open the file",
      message: "Save {{fileName}} to this phone, then choose it again.",
    },
    unrecognized_file: {
      title: "Unrecognised file",
      message:
        "{{fileName}} is damaged or isn’t from Instagram. Download the export again and choose the new ZIP.",
    },
    notAnExport:
      "Choose the ZIP from Instagram, or the followers and following files inside it under their original names.",
    conflicting_lists: {
      title: "Files from different exports",
      message:
        "You chose two different versions of {{fileName}}. Choose only the files of your latest export.",
    },
    differentDates: "These ZIPs have different dates. Choose only the files of your latest export.",
    noLists: {
      title: "No lists in this export",
      message:
        "If it came in several parts, choose them all. Otherwise, request it again with “Followers and following”.",
    },
  },
} as const;
