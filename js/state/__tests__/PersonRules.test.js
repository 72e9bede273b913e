import {bestSuitedFirst, readPerson, traitsOf} from '../PersonRules';

const CLEAN = {name: 'Sam', birthYear: '1990', screenHours: '7'};
const read = (field, text) => readPerson({...CLEAN, [field]: text}, 2027);

test.each([
  ['screenHours', '7,5', 7.5],
  ['screenHours', '7.5', 7.5],
  ['screenHours', ' 7 ', 7],
  ['screenHours', '0', 0],
  ['screenHours', '24', 24],
  ['screenHours', '.5', 0.5],
  ['screenHours', '٧٫٥', 7.5],
  ['birthYear', ' 1907\u00a0', 1907],
  ['birthYear', '２０２７', 2027],
  ['name', '  Zoe\u0308 <b> ', 'Zoë <b>'],
  ['name', '李', '李'],
  ['name', '😀'.repeat(30), '😀'.repeat(30)],
])('%s %j reads as %j', (field, text, value) => {
  expect(read(field, text).fields[field]).toBe(value);
});

test.each([
  ['screenHours', '', 'notHours'],
  ['screenHours', '24.1', 'tooMany'],
  ['screenHours', '1e1', 'notHours'],
  ['screenHours', '-1', 'notHours'],
  ['screenHours', '7:30', 'notHours'],
  ['birthYear', '90', 'notAYear'],
  ['birthYear', '1906', 'tooOld'],
  ['birthYear', '2028', 'future'],
  ['name', ' \u200b ', 'empty'],
  ['name', 'a'.repeat(31), 'tooLong'],
])('%s %j is refused as %s', (field, text, fault) => {
  expect(read(field, text)).toEqual({fields: null, faults: {[field]: fault}});
});

test('a named concern puts its test first, ahead of what age suggests', () => {
  const person = {birthYear: 1950, screenHours: 1, correction: 'none', concerns: ['dryness']};
  const tests = [{suits: ['child']}, {suits: ['over60']}, {suits: ['dryness']}];
  expect(bestSuitedFirst(tests, traitsOf(person, 2027), person.concerns)).toEqual([...tests].reverse());
});
