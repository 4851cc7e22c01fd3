import { screen } from '@testing-library/react-native';

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

/** A phone cannot draw these strings, although the test renderer and the web accept them. */
function listStringsOutsideText(nodes) {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
  });
}

/** Fails on a string outside Text and on any warning. React logs an error for each crash that a boundary catches. */
export function expectCleanRender() {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(listStringsOutsideText([screen.toJSON()].flat())).toEqual([]);
}
