import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderApp } from '../../support/renderApp';

async function renderWithContentHeight(contentHeight: number): Promise<void> {
  await renderApp();
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
}

test('a footer has an edge when the content scrolls under it', async () => {
  await renderWithContentHeight(500);

  expect(screen.getByTestId('footerEdge')).toBeOnTheScreen();
});

test('a footer has no edge when the content fits', async () => {
  await renderWithContentHeight(400);

  expect(screen.queryByTestId('footerEdge')).toBeNull();
});
