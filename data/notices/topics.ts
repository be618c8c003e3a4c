import { describeAdviceChange } from '../advice/words';
import { describeFlightNews } from '../flights/words';
import { describeOverruled } from './overruled';
import { describeRoleNews } from './roleNews';

/** One line for each topic: the function that words it. Its first parameter is what it stores. */
export const topics = {
  flight: describeFlightNews,
  overruled: describeOverruled,
  role: describeRoleNews,
  advice: describeAdviceChange,
};
