export const home = {
  title: 'الرئيسية',
  lock: 'قفل',
};
