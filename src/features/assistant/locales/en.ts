export const en = {
  title: 'Assistant',
};
