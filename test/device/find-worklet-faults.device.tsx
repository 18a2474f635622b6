import { findWorkletFaults } from './support/find-worklet-faults';

function getPlainLevel() {
  return 1;
}

function getWorkletLevel() {
  'worklet';
  return 1;
}

function createReader(source) {
  return function readSource() {
    'worklet';
    return source;
  };
}

function createCaller(getLevel) {
  return function callSource() {
    'worklet';
    return getLevel();
  };
}

test('a worklet may call another worklet', () => {
  expect(findWorkletFaults(createCaller(getWorkletLevel))).toEqual([]);
});

test.each([getPlainLevel, undefined])('a call to %p is a fault', (getLevel) => {
  expect(findWorkletFaults(createCaller(getLevel))).toEqual([
    'callSource calls getLevel, which is not a defined worklet',
  ]);
});

test('a class instance inside captured data is a fault', () => {
  class Engine {}
  expect(findWorkletFaults(createReader({ engines: [new Engine()] }))).toEqual([
    'source in readSource holds an instance of Engine',
  ]);
});
