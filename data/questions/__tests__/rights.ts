import { MEMBERS, ORGANISERS, someId } from '@/test/support/rights';

const question = {
  text: 'Shirt size?',
  form: 'text',
  choices: '',
  audience: ['all'],
  dueOn: '2027-05-01',
};

export default [
  ['question.ask', ORGANISERS, question, 'offline'],
  ['question.edit', ORGANISERS, { id: someId, from: {}, to: {} }, 'offline'],
  ['question.delete', ORGANISERS, { id: someId }, 'offline'],
  ['question.answer', MEMBERS, { id: someId, memberId: someId, was: '', value: 'M' }, 'offline'],
  ['question.remind', ORGANISERS, { id: someId }],
];
