export const licensing = {
  gate: {
    title: 'Available after activation',
    ownerMessage: 'Activation unlocks business profiles, import and export, invoice reading and the assistant.',
    staffMessage: 'Ask the owner to activate the app.',
    activate: 'Activate the app',
  },
  errors: { activationRequired: 'This needs the activated version. The owner can activate it in Settings.' },
};
