/** Runs in the page, between the app and SQLite's worker. */
function watchStatements() {
  const post = Worker.prototype.postMessage;
  window.statements = [];
  Worker.prototype.postMessage = function (message) {
    const source = message.data?.source;
    if (source) window.statements.push(source);
    const { pattern, effect } = window.fault ?? {};
    if (!source || !pattern || !new RegExp(pattern, 'i').test(source)) return post.call(this, message);
    window.faultReached = true;
    if (effect === 'fail') post.call(this, { ...message, data: { ...message.data, source: 'DISK FULL' } });
  };
}

/** Pass as `prepare` when opening a phone. */
export const withFaults = (page) => page.addInitScript(watchStatements);

const setFault = (phone, fault) => phone.page.evaluate((next) => void (window.fault = next), fault);

export const failStatements = (phone, pattern) => setFault(phone, { pattern, effect: 'fail' });
export const stallStatements = (phone, pattern) => setFault(phone, { pattern, effect: 'stall' });
export const mendDatabase = (phone) => setFault(phone, null);
export const untilFaultReached = (phone) => phone.page.waitForFunction(() => window.faultReached);
