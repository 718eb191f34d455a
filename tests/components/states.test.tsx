import { fireEvent, screen } from '@testing-library/react-native';

import { AsyncContent, OfflineNotice, PagedList, Text } from '../../src/components';
import { renderComponent } from './renderComponent';

jest.useFakeTimers();

function renderContent(props) {
  renderComponent(
    <AsyncContent empty={<Text>No reports</Text>} {...props}>
      {(titles) => <Text>{titles.join()}</Text>}
    </AsyncContent>,
  );
}

test('shows progress before the first result', () => {
  renderContent({ data: undefined });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the first load fails', () => {
  const onRetry = jest.fn();
  renderContent({ data: undefined, errorMessage: 'No connection.', onRetry });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalled();
});

test('keeps the data when a refresh fails', () => {
  renderContent({ data: ['Audit'], errorMessage: 'No connection.' });

  expect(screen.getByText('Audit')).toBeOnTheScreen();
});

test('shows the empty state for an empty array', () => {
  renderContent({ data: [] });

  expect(screen.getByText('No reports')).toBeOnTheScreen();
});

test('gives only the time of offline data from today', () => {
  renderComponent(<OfflineNotice lastUpdatedAt={new Date().setHours(0, 5)} />);

  expect(screen.getByText('Offline – last data at 00:05')).toBeOnTheScreen();
});

test('gives the date of offline data from another day', () => {
  renderComponent(<OfflineNotice lastUpdatedAt={new Date(2020, 4, 14, 16, 42)} />);

  expect(screen.getByText('Offline – last data on 14 May 2020 at 16:42')).toBeOnTheScreen();
});

test('titles each section of a list once', () => {
  renderComponent(
    <PagedList
      items={['Lille', 'Lyon', 'Porto']}
      getKey={String}
      getSectionTitle={(name) => name[0]}
      renderItem={(name) => <Text>{name}</Text>}
    />,
  );

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'L',
    'P',
  ]);
});
