import { describeAdviceChange } from '../advice/words';
import { describePlaceNews } from '../experiences/news';
import { describeFlightNews } from '../flights/words';
import { describeChased } from '../updates/chaseWords';
import { describeOverruled } from './overruled';
import { describeRoleNews } from './roleNews';

/** One line for each topic: the function that words it. Its first parameter is what it stores. */
export const topics = {
  chased: describeChased,
  flight: describeFlightNews,
  overruled: describeOverruled,
  place: describePlaceNews,
  role: describeRoleNews,
  advice: describeAdviceChange,
};
