import { randomUUID } from 'node:crypto';

import { ServerError } from '../../src/data/sync/FamilyServer';
import { testPhone } from '../support/testPhone';
import { breakableLink } from './breakableLink';
import { emulatedServer } from './emulatedServer';

/** Real services and a real sync engine, on a link that the test can break. `app` is replaced by each restart. */
export class SyncedPhone {
  uid = randomUUID();
  offline = false;
  clockError = 0;
  repliesToLose = 0;

  static async family(size) {
    const [owner, ...others] = await Promise.all(
      Array.from({ length: size }, () => new SyncedPhone().launch()),
    );
    const childId = await owner.app.addChild({ birthDate: '2020-01-01', weightKg: 25 });
    await owner.createFamily();
    await owner.settle();
    for (const other of others) await other.join(owner);
    return { phones: [owner, ...others], childId };
  }

  async launch(file) {
    this.app = await testPhone({ file, now: Date.now(), openFamilyServer: () => this.openServer() });
    Object.defineProperty(this.app.world, 'now', { get: () => Date.now() + this.clockError });
    this.app.world.online.emit(!this.offline);
    return this;
  }

  async openServer() {
    this.link ??= await breakableLink(() => this.offline);
    const server = await emulatedServer(this.uid, this.link.port);
    return {
      ...server,
      send: async (...args) => {
        await server.send(...args);
        if (this.repliesToLose === 0) return;
        this.repliesToLose -= 1;
        throw new ServerError('unreachable');
      },
    };
  }

  async createFamily() {
    await this.app.sync.setEnabled(true);
    await this.app.family.create('Owner');
  }

  join = (member) => this.app.family.join(member.app.store.settings.getState().family.inviteCode, 'Member');

  setOffline(offline) {
    this.offline = offline;
    if (offline) this.link?.cut();
    this.app.world.online.emit(!offline);
  }

  /** As a killed process: only what SQLite has committed survives. */
  async restart() {
    const file = await this.app.databaseFile();
    await this.stop();
    await this.launch(file);
  }

  async stop() {
    await this.app.sync.setEnabled(false);
    this.link?.cut();
  }

  /** Sends everything and catches up. Under load the emulator sometimes garbles a stream, which costs an attempt. */
  async settle() {
    for (let attempt = 0; attempt < 10; attempt++) {
      await this.app.sync.refresh();
      await this.app.sync.push();
      const { proven, pending } = await this.app.sync.status();
      if (proven && pending === 0) return;
    }
    throw new Error(`Did not settle: ${JSON.stringify(await this.app.sync.status())}`);
  }
}

export async function settleAll(phones) {
  await Promise.all(phones.map((phone) => phone.settle()));
  await Promise.all(phones.map((phone) => phone.settle()));
}
