import { expect, type Page } from '@playwright/test';
import { courseAtKm, FIRST, LAST, pointAtKm } from '../../testing/roads';
import type { StandIn } from '../../testing/standIn';

/** The app in a page, driven as a user would. */
export class App {
  private session;

  constructor(
    readonly page: Page,
    readonly standIn: StandIn,
  ) {}

  /** What is on show with this test id. */
  id(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Launches it, or kills and relaunches it, and waits until all of its code has arrived. */
  async open() {
    const rest = this.page.waitForResponse(/deferredParts/);
    await this.page.goto(this.standIn.url);
    await (await rest).finished();
    await expect(this.id('sos-open')).toBeVisible();
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.id(testId).click();
  }

  choose(picker: string, option: string) {
    return this.tap(picker, `option-${option}`);
  }

  async plan(entry = FIRST, exit = LAST) {
    await this.choose('plan-entry', entry);
    await this.choose('plan-exit', exit);
    await this.tap('plan-calculate');
  }

  /** Allows location and gives one GPS fix, at a km on the shipped road or at a point. */
  async fixAt(
    where: number | { lat: number; lng: number },
    { speedKmh = 0, accuracy = 5, heading = undefined } = {},
  ) {
    const { lat, lng } = typeof where === 'number' ? pointAtKm(where) : where;
    if (!this.session) {
      await this.page.context().grantPermissions(['geolocation']);
      this.session = await this.page.context().newCDPSession(this.page);
    }
    await this.session.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lng,
      accuracy,
      speed: speedKmh / 3.6,
      heading,
    });
  }

  /** One fix from a vehicle that is driving on the shipped road. */
  drivingAt(km: number, direction = 'UP', speedKmh = 90) {
    return this.fixAt(km, { speedKmh, heading: courseAtKm(km, direction) });
  }

  /** Taps a call button, and gives the link that it hands to the dialer. The page takes no more taps after that. */
  async dial(testId: string) {
    const call = this.page.waitForRequest(/^tel:/);
    await this.tap(testId);
    return (await call).url();
  }

  /** Sets the phone's clock, with a backend that does not say what the time really is. */
  async setClocks(time: string | number) {
    await this.standIn.setFaults({ undated: true });
    await this.page.clock.install({ time });
  }

  /** Airplane mode. A page cannot be reloaded in it: to launch with no backend, use `cutBackend`. */
  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** The phone says that it is connected, and no call to the backend gets through. */
  async cutBackend(isCut = true) {
    if (isCut) await this.page.route('**/api/**', (route) => route.abort());
    else await this.page.unroute('**/api/**');
  }

  /** Allows notifications, and gives a function that lists those raised so far. Call it before `open`. */
  async recordNotifications(permission = 'granted') {
    const raised = [];
    await this.page.exposeFunction('recordNotification', (notification) => raised.push(notification));
    await this.page.addInitScript((answer) => {
      window.Notification = Object.assign(
        function (title, options) {
          window.recordNotification({ title, ...options });
          window.lastNotification = this;
          this.close = () => undefined;
        },
        { permission: answer, requestPermission: async () => answer },
      );
    }, permission);
    return () => [...raised];
  }
}
