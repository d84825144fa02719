import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

export async function centreOf(element: Locator): Promise<Spot> {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, at places on the page. */
export class Fingers {
  private session?: Promise<CDPSession>;
  private spots: Spot[] = [];

  constructor(private readonly page: Page) {}

  async down(...spots: Spot[]) {
    await this.send('touchStart', spots);
  }

  async moveTo(targets: Spot[], steps = 8) {
    const starts = this.spots;
    for (let step = 1; step <= steps; step++) {
      const between = (from: number, to: number) => from + ((to - from) * step) / steps;
      const spots = starts.map(({ x, y }, i) => ({
        x: between(x, targets[i].x),
        y: between(y, targets[i].y),
      }));
      await this.send('touchMove', spots);
    }
  }

  /** Rests first: after a flick, the browser would take the next tap as stopping it. */
  async up() {
    await this.page.waitForTimeout(120);
    await this.send('touchEnd', []);
  }

  async drag(from: Spot, to: Spot) {
    await this.down(from);
    await this.moveTo([to]);
    await this.up();
  }

  async pinch({ x, y }: Spot, fromGap: number, toGap: number) {
    const apart = (gap: number) => [-1, 1].map((side) => ({ x: x + (side * gap) / 2, y }));
    await this.down(...apart(fromGap));
    await this.moveTo(apart(toGap), 16);
    await this.up();
  }

  /** Sent without waiting, so that a busy machine cannot stretch it into two taps. */
  async doubleTap(spot: Spot) {
    const tap = () => [this.send('touchStart', [spot]), this.send('touchEnd', [])];
    await Promise.all([...tap(), ...tap()]);
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', spots: Spot[]) {
    this.spots = spots;
    this.session ??= this.page.context().newCDPSession(this.page);
    const touchPoints = spots.map((spot, id) => ({ ...spot, id }));
    await (await this.session).send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
