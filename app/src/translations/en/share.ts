export const share = {
  title: "Share",
  failed:
    "Couldn't share. Check that the device has free space, and try again.",
  menu: {
    text: "Text",
    image: "Image",
    link: "View-only link",
    editable: "Editable link",
    pdf: "PDF",
    csv: "CSV",
  },
  longText: {
    title: "Chat apps may cut a text this long",
    message: "Send as a message",
    file: "Send as a .txt file",
  },
  image: {
    title: "Share as an image",
    titleOfMany: "Share as {{total}} images",
    place: "{{number}} of {{total}}",
    drawing: "Drawing image {{place}}…",
    failed: "Couldn't draw image {{place}}.",
    preview: "Preview of {{title}}",
    shareOne: "Share {{place}}",
    lines: "Lines {{first}}–{{last}}",
    continued: "Continued in image {{number}}",
    empty: "This sheet has no lines yet.",
  },
  link: {
    uploads:
      "This uploads a copy of “{{name}}” to {{host}}: its name, number format and {{lines}}, with any comments and highlights.",
    viewers:
      "Anyone with the link can read it in a browser, with no app or account. It changes only when you update it, and you can stop it at any time.",
    editors:
      "Anyone with this link can change what it shows. People with the view-only link see those changes too.",
    unanswered:
      "An earlier try didn't finish, and its upload may have arrived. Create link finishes it, and Stop sharing removes it.",
    gone: "This sheet's link no longer exists. You can make a new one.",
    create: "Create link",
    copy: "Copy",
    update: "Update link",
    load: "Load changes",
    stop: "Stop sharing",
    stopped: "The link is stopped.",
    stopWithSheet: "Also stop its link",
    staysOnline: "The link stays readable, and can never be stopped.",
    deleteAnyway: "To delete the sheet anyway, untick the box.",
    status: {
      checking: "Checking the link…",
      current: "The link is up to date.",
      behind: "The sheet has changed since the link was last updated.",
      ahead:
        "Someone has saved changes to the link. Load them, or they go when you stop it.",
      diverged:
        "Both the link and this sheet have changed. Load changes keeps your lines as a copy.",
    },
  },
  conflict: {
    title: "Edit conflict",
    hint: "Someone else saved to the link first. You can switch to their version or go on with yours. Either way, your lines are kept as a new sheet.",
    reload: "Reload",
    saveAsCopy: "Save as copy",
    kept: "Your lines are kept in “{{name}}”.",
  },
  shared: {
    title: "Shared sheet",
    viewOnly: "View only · updated {{date}}",
    loadFailed: "Couldn't load shared sheet. Retry.",
    gone: "This link is no longer shared",
    goneHint: "Its owner stopped it, or the address is incomplete.",
    saveCopy: "Save copy",
    copySaved: "Saved to your sheets.",
    unchanged: "You can edit",
    unsaved: "Unsaved changes",
    saved: "Saved to the link",
    cannotSave: "Couldn't save to the link",
    draftKept:
      "Your changes are kept on this device, and come back when you open the link again.",
    keepHint: "Save as copy keeps your lines as a new sheet.",
  },
  problems: {
    offline: "You're offline — links need a connection.",
    unavailable: "The link service isn't answering properly. Try again later.",
    unconfigured: "This build of the app has no link service to share through.",
    gone: "This link is no longer shared.",
    storage: "Couldn't save to this device's storage, so nothing was changed.",
  },
} as const;
