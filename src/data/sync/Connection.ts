import { within } from '../async';
import type { Store } from '../store/store';
import { ServerError, type FamilyServer } from './FamilyServer';

const SIGN_IN_TIMEOUT = 10_000;

/** Opens the server on first use, so that Firebase is never even loaded while sync is off. */
export class Connection {
  private opening: Promise<FamilyServer> | null = null;
  private closing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly onSignedOut: () => void,
  ) {}

  open(): Promise<FamilyServer> {
    const { openFamilyServer } = this.store.device;
    if (!openFamilyServer || !this.store.settings.getState().syncEnabled) {
      return Promise.reject(new ServerError('unreachable'));
    }
    return (this.opening ??= this.closing.then(openFamilyServer).then(
      (server) => {
        server.onSignedOut(this.onSignedOut);
        return server;
      },
      () => {
        this.opening = null;
        throw new ServerError('signed-out');
      },
    ));
  }

  async signIn(): Promise<{ server: FamilyServer; uid: string }> {
    const opening = this.open();
    const server = await opening;
    const uid = await within(SIGN_IN_TIMEOUT, server.signIn()).catch(() => {
      throw new ServerError('signed-out');
    });
    const isOpen = () => this.opening === opening;
    if (isOpen() && uid !== this.store.settings.getState().uid) await this.store.changeSettings({ uid });
    // Sync was switched off meanwhile.
    if (!isOpen()) throw new ServerError('unreachable');
    return { server, uid };
  }

  async close(): Promise<void> {
    const { opening } = this;
    this.opening = null;
    if (opening) this.closing = Promise.allSettled([opening.then((server) => server.close())]);
    await this.closing;
  }
}
