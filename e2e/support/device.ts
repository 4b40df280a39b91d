import { expect, type Locator, type Page } from '@playwright/test';

import type { AppServer } from './server';

const DOUBLE_TAP_MS = 350;

/** One install of the app, driven as a learner would. */
export class Device {
  /** The face that is up, of the card in hand. */
  readonly card: Locator;
  readonly strip: Locator;
  readonly start: Locator;

  constructor(
    readonly page: Page,
    private readonly server: AppServer,
  ) {
    this.card = page.getByTestId('card').getByTestId('face');
    this.strip = page.getByRole('group', { name: 'Last answer' });
    this.start = page.getByRole('button', { name: /Start/ });
  }

  /** Icons are glyphs of a private-use font, which may show at either end of a name. */
  button(name: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^\\W*${name}\\W*$`) });
  }

  /** Covered screens stay mounted, so only what is visible counts. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  heading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  group(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  async expectFigures(figures: Record<string, string | number>): Promise<void> {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.group(`${label}: ${value}`)).toBeVisible();
    }
  }

  async openTab(name: 'Study' | 'Browse' | 'Progress' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
    await expect(this.heading(name).first()).toBeVisible();
  }

  async signInThroughPopUp(email: string): Promise<void> {
    const opened = this.page.waitForEvent('popup');
    await this.button('Sign in with email').click();
    const popUp = await opened;
    await popUp.getByLabel('Email').fill(email);
    await popUp.getByRole('button', { name: 'Send code' }).click();
    await expect(popUp.getByText('Check your inbox')).toBeVisible();
    await popUp.getByLabel('Code').fill(this.server.codeFor(email));
    const closed = popUp.waitForEvent('close');
    await popUp.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
    await closed;
  }

  async startRound(cards = 10): Promise<void> {
    await this.start.click();
    await this.expectPosition(1, cards);
  }

  async expectPosition(position: number, cards = 10): Promise<void> {
    await expect(this.heading(`${position} / ${cards}`)).toBeVisible();
  }

  /** Long enough that the next tap or key is not the second half of a double tap. */
  async pause(): Promise<void> {
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
  }

  /** Answers the card in hand, goes on past a held miss, and waits until the round has moved on. */
  async answer(give: () => Promise<void>): Promise<void> {
    const counter = this.page.getByRole('heading', { name: /^\d+ \/ \d+$/ });
    const position = (await counter.textContent())!;
    await this.pause();
    await give();
    const isHeld = () => this.button('Continue').isVisible();
    const hasMoved = () => this.heading(position).isHidden();
    await expect.poll(async () => (await hasMoved()) || isHeld(), { intervals: [20] }).toBe(true);
    if (await isHeld()) await this.page.keyboard.press('ArrowRight');
    await expect(this.heading(position)).toHaveCount(0);
  }

  async answerByKey(key: 'ArrowRight' | 'ArrowLeft', cards = 1): Promise<void> {
    for (let done = 0; done < cards; done++) await this.answer(() => this.page.keyboard.press(key));
  }

  /** Stops the answer timer, so that a rating never depends on the speed of the machine. */
  async withTimerStopped(act: () => Promise<void>): Promise<void> {
    const running = await this.page.evaluateHandle(() => {
      const { now } = performance;
      const stoppedAt = performance.now();
      performance.now = () => stoppedAt;
      return now;
    });
    await act();
    await this.page.evaluate((now) => void (performance.now = now), running);
  }

  /** Moves this device's clock and the server's on together. */
  async passTime(ms: number): Promise<void> {
    this.server.now += ms;
    await this.page.clock.fastForward(ms);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
    await this.page.waitForFunction((wanted) => navigator.onLine !== wanted, isOffline);
  }
}
