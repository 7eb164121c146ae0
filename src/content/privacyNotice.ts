export const PRIVACY_NOTICE = `
Termlark collects nothing about you and shares nothing with anyone. It has no account, no adverts and no tracking, and it makes no network calls.

## What is on your phone

Your subjects, assignments, marks, focus sessions, achievements and settings are saved on this phone. So are the photos you choose for the focus timer, and a spare copy of your work in case the main one is damaged. If something goes wrong, Termlark keeps a short technical note about it here. The note holds nothing that you wrote.

## When something leaves your phone

- **When you export a backup.** You choose where it goes. Anyone who has the file can read it.
- **When an iPhone or iPad backs itself up.** Its iCloud or computer backup can include the spare copy and your focus photos, and Termlark opens that copy on your new phone. You can leave Termlark out in your iCloud settings.
- **When you move to a new Android phone.** A direct transfer from the old phone can bring your work and focus photos along. Termlark is left out of Google’s cloud backup.

## What Termlark asks for

- **Notifications**, to remind you. Your phone makes them by itself. They show the title and subject, and can appear on the lock screen.
- **A photo or a file**, only when you pick one. Termlark reads just the one you pick.
- **What you copied**, only when you tap Paste.

## Removing everything

Go to **Settings** and choose **Erase all data**, or delete the app. Backups that you exported stay wherever you put them.

## Children

Termlark works the same way at every age. It never asks for your name, your age or your school.
`;
