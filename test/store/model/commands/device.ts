export const DEVICE_COMMANDS = {
  async exportBackup({ phone, model }) {
    await phone.actions.exportBackup('directory');
    model.backup = JSON.stringify({
      items: model.items,
      defaultTime: model.defaultTime,
      homeworkTime: model.homeworkTime,
      undoDeadline: 0,
    });
  },

  async importBackup({ phone, model }) {
    if (!model.backup) return;
    await phone.importBackup(phone.exportedText);
    Object.assign(model, JSON.parse(model.backup));
  },

  togglePermission({ phone, model }) {
    model.isPermitted = !model.isPermitted;
    return phone.changePermission(model.isPermitted ? 'granted' : 'denied');
  },

  grantPermission({ phone, model }) {
    model.isPermitted = true;
    return phone.changePermission('granted');
  },

  restart({ phone, model }) {
    model.expireUndo();
    return phone.restartApp();
  },

  forceStop({ phone, model }) {
    model.expireUndo();
    phone.scheduler.forceStop();
    return phone.restartApp();
  },
};
