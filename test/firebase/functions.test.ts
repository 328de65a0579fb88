import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '../../functions/src/time';
import { MAX_LENGTH } from '../../src/domain/records';
import { closeCallers, newCaller, refusal, signedOutCaller } from './backend/callers';
import { COLLECTIONS, liveDocument, markerDocument, UPDATED_AT } from './backend/documents';
import {
  families,
  joinAttempts,
  memberships,
  read,
  readFamily,
  recordIdsIn,
  store,
} from './backend/serverData';

const BAD_REQUEST = refusal('invalid-argument', 'bad-request');
const UNKNOWN_CODE = refusal('not-found', 'unknown-code');
const NOT_MEMBER = refusal('permission-denied', 'not-member');
const TOO_MANY_ATTEMPTS = refusal('resource-exhausted', 'too-many-attempts');

// No real code holds a zero.
const WRONG_CODE = '00000000';

afterAll(closeCallers);

const join = (caller, inviteCode, name = null) => caller.call('joinFamily', { inviteCode, name });

async function aFamily(joinerCount = 0) {
  const owner = await newCaller();
  const { familyId } = await owner.call('createFamily', { name: 'Mum' });
  const { inviteCode } = await readFamily(familyId);
  const joiners = await Promise.all(Array.from({ length: joinerCount }, newCaller));
  for (const joiner of joiners) await join(joiner, inviteCode);
  return { familyId, inviteCode, owner, joiners };
}

const storeChild = (familyId, author, build = liveDocument) =>
  store(familyId, 'children', build('children', { familyId, createdBy: author.uid }), new Date(0));

const outcomesOf = async (calls) =>
  (await Promise.allSettled(calls))
    .map((call) => (call.reason ? call.reason.details?.reason : 'done'))
    .sort();

describe('every callable', () => {
  const familyId = 'any';
  const tooLong = 'x'.repeat(MAX_LENGTH.name + 1);

  // Concurrent, because the emulator takes a second or so to load each function.
  test.concurrent.each([
    'createFamily',
    'joinFamily',
    'renewInviteCode',
    'setMemberName',
    'removeMember',
    'leaveFamily',
    'serverTime',
  ])('%s refuses a signed-out caller', async (name) => {
    await expect(signedOutCaller().call(name, {})).rejects.toMatchObject(
      refusal('unauthenticated', 'signed-out'),
    );
  });

  test.each([
    ['createFamily', null],
    ['createFamily', { name: 7 }],
    ['createFamily', { name: tooLong }],
    ['joinFamily', { inviteCode: null, name: null }],
    ['joinFamily', { inviteCode: 'A'.repeat(65), name: null }],
    ['joinFamily', { inviteCode: WRONG_CODE, name: tooLong }],
    ['renewInviteCode', {}],
    ['setMemberName', { familyId, name: tooLong }],
    ['removeMember', { familyId }],
    ['leaveFamily', { familyId: '' }],
    ['leaveFamily', { familyId: 'any/children/ada' }],
  ])('%s refuses %j', async (name, input) => {
    await expect((await newCaller()).call(name, input)).rejects.toMatchObject(BAD_REQUEST);
  });

  test.each(['renewInviteCode', 'setMemberName', 'removeMember'])('%s is for members only', async (name) => {
    const {
      familyId,
      owner,
      joiners: [leaver],
    } = await aFamily(1);
    await leaver.call('leaveFamily', { familyId });
    const before = await readFamily(familyId);
    const input = { familyId, name: 'Eve', memberId: owner.uid };

    await expect((await newCaller()).call(name, input)).rejects.toMatchObject(NOT_MEMBER);
    await expect(leaver.call(name, input)).rejects.toMatchObject(NOT_MEMBER);
    await expect(owner.call(name, { ...input, familyId: randomUUID() })).rejects.toMatchObject(NOT_MEMBER);
    expect(await readFamily(familyId)).toEqual(before);
  });
});

describe('createFamily', () => {
  test('makes the caller the owner, with a code that lasts 24 hours', async () => {
    const start = Date.now();
    const { familyId, owner } = await aFamily();
    const family = await readFamily(familyId);
    expect(family).toEqual({
      memberIds: [owner.uid],
      memberNames: { [owner.uid]: 'Mum' },
      ownerId: owner.uid,
      inviteCode: expect.stringMatching(/^[A-Z0-9]{8}$/),
      inviteExpiresAt: family.createdAt + DAY,
      createdAt: expect.any(Number),
    });
    expect(family.createdAt).toBeGreaterThanOrEqual(start);
    expect(family.inviteCode).not.toMatch(/[0O1IL2Z5S8BUV]/);
  });

  test('gives an owner or a member the family that they are in', async () => {
    const { familyId, owner, joiners } = await aFamily(1);
    const before = await readFamily(familyId);
    for (const caller of [owner, ...joiners]) {
      expect(await caller.call('createFamily', { name: null })).toEqual({ familyId });
    }
    expect(await readFamily(familyId)).toEqual(before);
  });

  test('makes one family of two calls at once', async () => {
    const caller = await newCaller();
    const create = () => caller.call('createFamily', { name: null });
    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    expect((await families.where('memberIds', 'array-contains', caller.uid).get()).size).toBe(1);
  });

  test('starts afresh for someone whose family was erased in the console', async () => {
    const { familyId, owner } = await aFamily();
    await families.doc(familyId).delete();
    expect(await owner.call('createFamily', { name: null })).not.toEqual({ familyId });
  });
});

describe('joinFamily', () => {
  test('adds the caller last, once, however often it is called', async () => {
    const { familyId, inviteCode, owner } = await aFamily();
    const before = await readFamily(familyId);
    const dad = await newCaller();
    expect(await join(dad, inviteCode, 'Dad')).toEqual({ familyId });
    expect(await join(dad, inviteCode, 'Dad')).toEqual({ familyId });
    expect(await readFamily(familyId)).toEqual({
      ...before,
      memberIds: [owner.uid, dad.uid],
      memberNames: { [owner.uid]: 'Mum', [dad.uid]: 'Dad' },
    });
  });

  test.each([' ', '-', ' – ', '\u00a0', '\u200b'])('takes a code in lower case, split by %j', async (gap) => {
    const { familyId, inviteCode } = await aFamily();
    const typed = ` ${inviteCode.slice(0, 4)}${gap}${inviteCode.slice(4)}\n`.toLowerCase();
    expect(await join(await newCaller(), typed)).toEqual({ familyId });
  });

  test.each([WRONG_CODE, 'ACD', '', 'a/b'])('knows no code %j', async (code) => {
    await expect(join(await newCaller(), code)).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test('refuses an expired code, except to someone who has already joined', async () => {
    const {
      familyId,
      inviteCode,
      joiners: [dad],
    } = await aFamily(1);
    await families.doc(familyId).update({ inviteExpiresAt: Date.now() });
    await expect(join(await newCaller(), inviteCode)).rejects.toMatchObject(
      refusal('failed-precondition', 'expired-code'),
    );
    expect(await join(dad, inviteCode)).toEqual({ familyId });
  });

  test('refuses a member of another family, and names it so that they can leave it', async () => {
    const ours = await aFamily();
    const { owner, familyId } = await aFamily();
    await expect(join(owner, ours.inviteCode)).rejects.toMatchObject({
      code: 'functions/failed-precondition',
      details: { reason: 'in-another-family', familyId },
    });
    await owner.call('leaveFamily', { familyId });
    expect(await join(owner, ours.inviteCode)).toEqual({ familyId: ours.familyId });
  });

  test('refuses even the right code after five wrong tries, until the first is an hour old', async () => {
    const { familyId, inviteCode } = await aFamily();
    const caller = await newCaller();
    for (let tries = 0; tries < 5; tries++) {
      await expect(join(caller, WRONG_CODE)).rejects.toMatchObject(UNKNOWN_CODE);
    }
    const attempts = joinAttempts.doc(caller.uid);
    const [first, ...later] = (await read(attempts)).failedAt;

    await attempts.update({ failedAt: [first - 0.9 * HOUR, ...later] });
    await expect(join(caller, inviteCode)).rejects.toMatchObject(TOO_MANY_ATTEMPTS);
    expect(await join(await newCaller(), inviteCode)).toEqual({ familyId });

    await attempts.update({ failedAt: [first - HOUR, ...later] });
    expect(await join(caller, inviteCode)).toEqual({ familyId });
  });

  test('counts wrong tries that arrive at once', async () => {
    const caller = await newCaller();
    await joinAttempts
      .doc(caller.uid)
      .set({ failedAt: Array(4).fill(Date.now()), expiresAt: Date.now() + HOUR });
    expect(await outcomesOf([join(caller, WRONG_CODE), join(caller, WRONG_CODE)])).toEqual([
      'too-many-attempts',
      'unknown-code',
    ]);
  });

  test('keeps both of two callers who join at once', async () => {
    const { familyId, inviteCode, owner } = await aFamily();
    const [dad, gran] = await Promise.all([newCaller(), newCaller()]);
    await Promise.all([join(dad, inviteCode, 'Dad'), join(gran, inviteCode, 'Gran')]);
    const { memberIds, memberNames } = await readFamily(familyId);
    expect(memberIds.sort()).toEqual([owner.uid, dad.uid, gran.uid].sort());
    expect(memberNames).toEqual({ [owner.uid]: 'Mum', [dad.uid]: 'Dad', [gran.uid]: 'Gran' });
  });

  test('lets a caller into only one of two families joined at once', async () => {
    const both = [await aFamily(), await aFamily()];
    const sitter = await newCaller();
    expect(await outcomesOf(both.map(({ inviteCode }) => join(sitter, inviteCode)))).toEqual([
      'done',
      'in-another-family',
    ]);
  });

  test('gives the last of 50 places to one of two callers', async () => {
    const { familyId, inviteCode, owner } = await aFamily();
    await families
      .doc(familyId)
      .update({ memberIds: [owner.uid, ...Array.from({ length: 48 }, () => randomUUID())] });
    const callers = await Promise.all([newCaller(), newCaller()]);
    expect(await outcomesOf(callers.map((caller) => join(caller, inviteCode)))).toEqual([
      'done',
      'family-full',
    ]);
    expect((await readFamily(familyId)).memberIds).toHaveLength(50);
  });
});

describe('renewInviteCode', () => {
  test('lets any member replace the code, and only the latest one works', async () => {
    const { familyId, owner, joiners } = await aFamily(1);
    const gran = await newCaller();
    for (const member of [...joiners, owner]) {
      const { inviteCode } = await readFamily(familyId);
      await member.call('renewInviteCode', { familyId });
      await expect(join(gran, inviteCode)).rejects.toMatchObject(UNKNOWN_CODE);
    }
    expect(await join(gran, (await readFamily(familyId)).inviteCode)).toEqual({ familyId });
  });

  test('follows a dead code with one that lasts 24 hours', async () => {
    const { familyId, owner } = await aFamily();
    await families.doc(familyId).update({ inviteCode: null, inviteExpiresAt: 0 });
    const start = Date.now();
    await owner.call('renewInviteCode', { familyId });
    const { inviteCode, inviteExpiresAt } = await readFamily(familyId);
    expect(inviteCode).toHaveLength(8);
    expect(inviteExpiresAt).toBeGreaterThanOrEqual(start + DAY);
    expect(inviteExpiresAt).toBeLessThanOrEqual(Date.now() + DAY);
  });
});

describe('setMemberName', () => {
  const longest = '👵'.repeat(MAX_LENGTH.name);

  test.each([
    [' Mama ', 'Mama'],
    [longest, longest],
    ['Mum\ud83e', 'Mum\ufffd'],
    ['  ', null],
    [null, null],
  ])('stores %j as %j, for the caller alone, and can be repeated', async (name, stored) => {
    const { familyId, inviteCode, owner } = await aFamily();
    const dad = await newCaller();
    await join(dad, inviteCode, 'Dad');
    await owner.call('setMemberName', { familyId, name });
    await owner.call('setMemberName', { familyId, name });
    expect((await readFamily(familyId)).memberNames).toEqual({ [owner.uid]: stored, [dad.uid]: 'Dad' });
  });
});

describe('removeMember', () => {
  test('drops the member and kills the code that they know', async () => {
    const {
      familyId,
      inviteCode,
      owner,
      joiners: [sitter],
    } = await aFamily(1);
    const before = await readFamily(familyId);
    await owner.call('removeMember', { familyId, memberId: sitter.uid });
    expect(await readFamily(familyId)).toEqual({
      ...before,
      memberIds: [owner.uid],
      memberNames: { [owner.uid]: 'Mum' },
      inviteCode: null,
    });
    await expect(join(sitter, inviteCode)).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test("spares a newer code and the member's next family when repeated", async () => {
    const {
      familyId,
      owner,
      joiners: [sitter],
    } = await aFamily(1);
    const remove = () => owner.call('removeMember', { familyId, memberId: sitter.uid });
    await remove();
    await owner.call('renewInviteCode', { familyId });
    const next = await sitter.call('createFamily', { name: null });
    const before = await readFamily(familyId);

    await remove();
    expect(await readFamily(familyId)).toEqual(before);
    expect(await sitter.call('createFamily', { name: null })).toEqual(next);
  });

  test('is for the owner, and for removing others', async () => {
    const {
      familyId,
      owner,
      joiners: [dad],
    } = await aFamily(1);
    const input = { familyId, memberId: owner.uid };
    await expect(dad.call('removeMember', input)).rejects.toMatchObject(
      refusal('permission-denied', 'not-owner'),
    );
    await expect(owner.call('removeMember', input)).rejects.toMatchObject(BAD_REQUEST);
    expect((await readFamily(familyId)).memberIds).toEqual([owner.uid, dad.uid]);
  });
});

describe('leaveFamily', () => {
  test("passes the owner's role and children to the longest-standing member", async () => {
    const {
      familyId,
      owner,
      joiners: [dad, gran],
    } = await aFamily(2);
    const before = await readFamily(familyId);
    const child = await storeChild(familyId, owner);
    await owner.call('leaveFamily', { familyId });
    expect(await readFamily(familyId)).toEqual({
      ...before,
      ownerId: dad.uid,
      memberIds: [dad.uid, gran.uid],
      memberNames: { [dad.uid]: null, [gran.uid]: null },
    });
    expect((await read(child)).createdBy).toBe(dad.uid);
  });

  test('changes nothing for a stranger, in that family or their own', async () => {
    const { familyId } = await aFamily();
    const theirs = await aFamily();
    const before = await readFamily(familyId);
    await theirs.owner.call('leaveFamily', { familyId });
    expect(await readFamily(familyId)).toEqual(before);
    expect(await read(memberships.doc(theirs.owner.uid))).toEqual({ familyId: theirs.familyId });
  });

  test('erases the family after the last one out, and can be repeated', async () => {
    const { familyId, inviteCode, owner } = await aFamily();
    for (const collection of COLLECTIONS) {
      for (const build of [liveDocument, markerDocument]) {
        await store(familyId, collection, build(collection, { familyId, createdBy: owner.uid }));
      }
    }
    await owner.call('leaveFamily', { familyId });
    expect(await readFamily(familyId)).toBeUndefined();
    expect(await recordIdsIn(familyId)).toEqual([]);
    expect(await read(memberships.doc(owner.uid))).toBeUndefined();
    await expect(owner.call('leaveFamily', { familyId })).resolves.toBeNull();
    await expect(join(owner, inviteCode)).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test('leaves the role and the children with the one who stays when two leave at once', async () => {
    const {
      familyId,
      owner,
      joiners: [dad, gran],
    } = await aFamily(2);
    const children = [await storeChild(familyId, owner), await storeChild(familyId, dad)];
    await Promise.all([owner, dad].map((member) => member.call('leaveFamily', { familyId })));
    expect(await readFamily(familyId)).toMatchObject({ ownerId: gran.uid, memberIds: [gran.uid] });
    for (const child of children) expect((await read(child)).createdBy).toBe(gran.uid);
  });
});

test.each([
  ['leaves', (familyId, member) => member.call('leaveFamily', { familyId })],
  ['is removed', (familyId, member, owner) => owner.call('removeMember', { familyId, memberId: member.uid })],
])('when a member %s, their children pass to the owner once, and all else stays', async (_, go) => {
  const {
    familyId,
    owner,
    joiners: [dad, gran],
  } = await aFamily(2);
  const child = await storeChild(familyId, gran);
  const untouched = [
    await storeChild(familyId, dad),
    await storeChild(familyId, gran, markerDocument),
    await store(familyId, 'doses', liveDocument('doses', { createdBy: gran.uid })),
  ];
  const [childBefore, ...untouchedBefore] = await Promise.all([child, ...untouched].map(read));
  const start = Date.now();

  await go(familyId, gran, owner);
  await go(familyId, gran, owner);

  const handedOver = await read(child);
  expect(handedOver).toEqual({
    ...childBefore,
    createdBy: owner.uid,
    updatedAt: UPDATED_AT + 1,
    syncedAt: expect.anything(),
  });
  expect(handedOver.syncedAt.toMillis()).toBeGreaterThanOrEqual(start);
  expect(await Promise.all(untouched.map(read))).toEqual(untouchedBefore);
  expect(await readFamily(familyId)).toMatchObject({ ownerId: owner.uid, memberIds: [owner.uid, dad.uid] });
});

test("serverTime gives the server's clock in milliseconds", async () => {
  const caller = await newCaller();
  const start = Date.now();
  const { now } = await caller.call('serverTime');
  expect(now).toBeGreaterThanOrEqual(start);
  expect(now).toBeLessThanOrEqual(Date.now());
});
