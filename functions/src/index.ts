export { createFamily } from './callables/createFamily';
export { joinFamily } from './callables/joinFamily';
export { leaveFamily } from './callables/leaveFamily';
export { removeMember } from './callables/removeMember';
export { renewInviteCode } from './callables/renewInviteCode';
export { serverTime } from './callables/serverTime';
export { setMemberName } from './callables/setMemberName';
export { dailyCleanup } from './cleanup/dailyCleanup';
