import { launch, newPhone, openApp, openAsSubscriber, openTab, press, wait } from './phone';

import { router } from 'expo-router';
import { act, fireEvent, isHiddenFromAccessibility, screen } from 'expo-router/testing-library';
import { colorScheme } from 'nativewind';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { withNativeStyles } from '@/tests/support/nativeStyles';
import { palettes } from '@/theme/palettes';

withNativeStyles();

const inView = (type: string) => screen.root.findAll((node) => node.type === type);
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

async function goTo(path: string): Promise<void> {
  act(() => router.navigate(path));
  await wait(1000);
  expect(screen).toHavePathname(path);
}

describe.each(['light', 'dark'] as const)('in %s', (scheme) => {
  const palette = palettes[scheme];
  const colors = Object.values(palette).map((color) => color.toLowerCase());
  beforeEach(() => act(() => colorScheme.set(scheme)));

  /** Every class has become a style, and every text has a size and one of the theme's colours. */
  function expectStyled(text: string | RegExp): void {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    const unstyled = screen.root.findAll(
      ({ type, props }) => typeof type === 'string' && props.className,
    );
    expect(unstyled.map(({ props }) => props.className)).toEqual([]);
    for (const node of screen.getAllByText(/\S/)) {
      const { color, fontSize } = styleOf(node);
      expect([node.children, colors.includes(String(color).toLowerCase()), fontSize > 0]).toEqual([
        node.children,
        true,
        true,
      ]);
    }
    const grounds = inView('View').map((node) =>
      String(styleOf(node).backgroundColor).toLowerCase(),
    );
    expect(grounds).toContain(palette.background.toLowerCase());
  }

  it('draws Welcome', async () => {
    await (await newPhone()).vault.write(null);
    launch();
    await wait();
    expectStyled(/^Sign in/);
  });

  it('draws the Paywall and Account', async () => {
    await openApp();
    expectStyled('Subscribe');
    await goTo('/account');
    expectStyled('Sign out');
  });

  it("draws a subscriber's screens", async () => {
    await openAsSubscriber();
    expectStyled(/^Start/);
    for (const [path, text] of [
      ['/browse', 'dog'],
      ['/bookmarks', 'No bookmarks yet'],
      ['/item/cat', 'It is a cat.'],
      ['/progress', /Mastery/],
      ['/settings', 'Daily reminder'],
    ] as const) {
      await goTo(path);
      expectStyled(text);
    }

    await openTab('Study');
    await press('button', /^Start/);
    expectStyled(/^1 \/ 4/);
    for (let card = 0; card < 4; card++) await press('button', /^(Known|I know it)$/);
    await wait(1000);
    expectStyled('Done');
  });
});

it('names every switch with the label that a phone reads', async () => {
  await openAsSubscriber();
  await goTo('/settings');
  const names = inView(Platform.OS === 'ios' ? 'RCTSwitch' : 'AndroidSwitch').map(
    ({ props }) => props.accessibilityLabel,
  );
  expect(names).toContain('Daily reminder');
  expect(names).not.toContain(undefined);
});

it.each([
  // On iOS a ScrollView insets itself.
  ['/settings', Platform.OS === 'android' ? 300 : 0],
  ['/browse', 300],
])('ends %s above the keyboard', async (path, room) => {
  await openAsSubscriber();
  await goTo(path);
  const frame = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .findLast((each) => !isHiddenFromAccessibility(each))
    .find(({ type }) => type === 'View');
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));
  await wait();
  expect(styleOf(frame).paddingBottom).toBe(room);
});
