import { launch, usePhone } from '../standIns/phone';

const clockTime = (at: number) =>
  new Date(at).toLocaleString(undefined, { weekday: 'short', hour: '2-digit', minute: '2-digit' });

export function PhonePanel() {
  const { notificationsAllowed, reminders, quickActions, lastOutput } = usePhone();
  return (
    <>
      <section aria-label="Home-screen shortcuts">
        <h2>Home-screen shortcuts</h2>
        <button onClick={() => launch({ to: 'logTemperature' })}>Icon: {quickActions.logTemperature}</button>
        <button onClick={() => launch({ to: 'logMedicine' })}>Icon: {quickActions.logMedicine}</button>
        <button onClick={() => launch({ to: 'assistant', command: 'logDose' })}>Android: same dose</button>
        <button onClick={() => launch({ to: 'assistant', command: 'doseStatus' })}>Android: next dose</button>
        <button onClick={() => launch({ to: 'assistant', command: 'logTemperature' })}>
          Android: temperature
        </button>
      </section>
      <section aria-label="Scheduled reminders">
        <h2>Scheduled reminders</h2>
        <label>
          <input
            type="checkbox"
            checked={notificationsAllowed}
            onChange={({ target }) => usePhone.setState({ notificationsAllowed: target.checked })}
          />
          The phone allows notifications
        </label>
        {reminders.length === 0 && <p>None.</p>}
        {reminders.map(({ id, at, childId, title, body }) => (
          <button key={id} onClick={() => launch({ to: 'child', childId })}>
            {clockTime(at)} <b>{title}</b>
            <br />
            {body}
          </button>
        ))}
      </section>
      <h2>Vibration, speech and sharing</h2>
      <p data-testid="phone-output">{lastOutput || 'Nothing yet.'}</p>
    </>
  );
}
