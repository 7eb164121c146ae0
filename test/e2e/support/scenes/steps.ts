// A scene is a list of steps that brings up one screen, sheet or dialog. Each step takes (app, dataset).

export const launchFresh = (app) => app.launch();
export const launchEmpty = (app) => app.launchEmpty();
export const launchFull = (app, { backup }) => app.launchWithBackup(backup);
export const openTab = (name) => (app) => app.openTab(name);
export const openFromMore = (name) => (app) => app.openFromMore(name);
export const tapButton = (name) => (app) => app.tapButton(name);
export const fillField = (name, text) => (app) => app.fillField(name, text);
export const pickFile = (buttonName, content, mimeType) => (app) =>
  app.pickFile(buttonName, content, mimeType);
export const waitForText = (text) => (app) => app.getText(text).first().waitFor();
export const scrollToButton = (name) => (app) => app.getByRole('button', name).scrollIntoViewIfNeeded();
export const openAssignment = (app, { title }) => app.getRow(title).first().tap();
export const openSubject = (app, { subject }) => app.tapButton(new RegExp(`^${subject} ·`));
