import { describeOverruled } from './overruled';
import { describeRoleNews } from './roleNews';

/** One line for each topic: the function that words it. Its first parameter is what it stores. */
export const topics = {
  overruled: describeOverruled,
  role: describeRoleNews,
};
