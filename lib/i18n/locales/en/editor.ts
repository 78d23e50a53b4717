export const editor = {
  title: { new: "New post", copy: "Copy post" },
  profile: "Profile",
  saved: "Saved for @{{handle}}: {{date}}, {{time}}",
  photo: {
    promptTitle: "Add a photo",
    promptMessage: "It stays on your phone until you post it.",
    library: "Library",
    camera: "Camera",
    crop: "Crop",
    preview: "Photo, cropped to {{aspect}}",
  },
  crop: {
    title: "Crop photo",
    hint: "Drag to move, pinch to zoom.",
    aspect: "Format",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    left: "Move frame left",
    right: "Move frame right",
    up: "Move frame up",
    down: "Move frame down",
  },
  caption: {
    label: "Caption",
    placeholder: "Write a caption…",
    restored: "Rollcue was closed before you saved. Your caption is back.",
    hashtagWarning: "That’s {{hashtagCount}} hashtags. Instagram may accept only {{limit}}.",
  },
  time: {
    label: "Reminder",
    quickChoices: "Next free times",
    date: "Date",
    time: "Time",
    tomorrow: "Tomorrow",
    summary: "{{date}} at {{time}}, {{distance}}",
    clockChange: "The clocks change in between. This is the local time on that day ({{offset}}).",
  },
  copySavesFirst: "Saves your changes first.",
  denied: {
    camera: {
      title: "Camera access is off",
      message: "Allow the camera in your phone’s settings, or pick a photo from your library.",
    },
    library: {
      title: "Photo access is off",
      message: "Allow access to photos in your phone’s settings to pick one for your post.",
    },
  },
  noProfile: {
    title: "Add a profile first",
    message: "Each post belongs to one of your Instagram profiles.",
  },
  errors: {
    photoRequired: "Add a photo to save this post.",
    photoUnreadable: "This photo can’t be read. Choose another one.",
    photosSkipped_one: "{{count, number}} photo can’t be read and was left out.",
    photosSkipped_other: "{{count, number}} photos can’t be read and were left out.",
    sourceFailed: {
      camera: "Couldn’t take the photo. Check Rollcue’s permissions and your free storage.",
      library: "Couldn’t load from your library. A photo kept in the cloud needs a connection.",
    },
  },
} as const;
