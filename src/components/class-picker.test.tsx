import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, fakeServer, renderWithProviders, signInAs } from '@/testing';

import { ClassPicker } from './class-picker';

const listedClass = { id: 'listed', name: '7-A', studentCount: 25 };
const unlistedClass = { id: 'unlisted', name: '11-C', studentCount: 20 };

beforeEach(() => signInAs(buildUser({ role: 'teacher' })));

it('finds a class beyond the first page by its name', async () => {
  fakeServer.onRequest('GET /classes', ({ query }) =>
    query?.search === '11'
      ? { classes: [unlistedClass], hasMore: false }
      : { classes: [listedClass], hasMore: true },
  );
  const onChange = jest.fn();
  renderWithProviders(<ClassPicker onChange={onChange} />);

  fireEvent.press(screen.getByText('Choose a class'));
  fireEvent.changeText(await screen.findByLabelText('Find a class'), '11');
  fireEvent.press(await screen.findByText('11-C'));

  expect(onChange).toHaveBeenCalledWith('unlisted');
});

it('offers the search for a single page that does not fit on screen', async () => {
  const classes = Array.from({ length: 9 }, (_, index) => ({ ...listedClass, id: `${index}` }));
  fakeServer.onRequest('GET /classes', () => ({ classes, hasMore: false }));
  renderWithProviders(<ClassPicker onChange={jest.fn()} />);

  fireEvent.press(screen.getByText('Choose a class'));

  expect(await screen.findByLabelText('Find a class')).toBeOnTheScreen();
});

it('names a selected class that is beyond the first page', async () => {
  fakeServer.onRequest('GET /classes', () => ({
    classes: [listedClass],
    hasMore: true,
    selected: unlistedClass,
  }));

  renderWithProviders(<ClassPicker value="unlisted" onChange={jest.fn()} />);

  expect(await screen.findByText('11-C')).toBeOnTheScreen();
});
