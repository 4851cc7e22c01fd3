import { render, screen, within } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { DiagramFigure } from '../../components/DiagramFigure';
import { lessonContent } from '../../content/lessonContent';
import { linking } from '../../navigation/linking';
import { expectCleanRender } from './support/cleanRender';
import { getRouteName, launchApp, queryDialog } from './support/nativeApp';
import { DIALOG_STEPS, ROUTE_STEPS, runSteps, STATE_STEPS } from './support/tourSteps';

test('the tour has steps for every route', () => {
  const { Main, ...stackRoutes } = linking.config.screens;

  expect(Object.keys(ROUTE_STEPS).sort()).toEqual(Object.keys({ ...Main.screens, ...stackRoutes }).sort());
});

describe('without a warning or a crash', () => {
  test.each(Object.entries(ROUTE_STEPS))('route %s mounts', async (routeName, steps) => {
    await runSteps(steps, await launchApp());

    expect(getRouteName()).toBe(routeName);
    expectCleanRender();
  });

  test.each(Object.entries(STATE_STEPS))('the state that shows "%s" mounts', async (text, steps) => {
    await runSteps(steps, await launchApp());

    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    expectCleanRender();
  });

  test.each(Object.entries(DIALOG_STEPS))('dialog "%s" mounts', async (title, steps) => {
    await runSteps(steps, await launchApp());

    expect(within(queryDialog()).getByRole('heading', { name: title })).toBeOnTheScreen();
    expectCleanRender();
  });

  test.each(lessonContent.diagrams)('diagram $id mounts', (diagram) => {
    render(<DiagramFigure diagram={diagram} />);

    expect(within(screen.getByRole('img', { name: diagram.title })).UNSAFE_getAllByType(Svg)).toHaveLength(1);
    expectCleanRender();
  });
});
