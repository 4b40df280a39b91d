export const kana = {
  lookalikes: 'Easily mistaken for',
  not: 'not',
};
