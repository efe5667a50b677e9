import { SERVER_STATUSES } from '../../../contract/incidents';
import { startStandIn } from '../../../testing/standIn';
import { getJson } from './asPhone';

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterAll(() => standIn.stop());

const read = (id) => getJson(standIn, `/incidents/${id}`);

describe('the token', () => {
  it.each([
    ['GET', '/operator'],
    ['GET', '/operator?token='],
    ['GET', '/operator?token=wrong'],
    ['GET', '/operator/api/incidents'],
    ['GET', '/operator/incidents/1/photos/0'],
    ['PUT', '/operator/api/faults'],
    ['POST', '/operator/faults'],
    ['POST', '/operator/notices'],
    ['POST', '/operator/incidents/1/status'],
  ])('is needed for %s %s', async (method, path) => {
    expect((await fetch(standIn.url + path, { method })).status).toBe(401);
  });

  it('stays out of caches and Referer', async () => {
    const { headers } = await fetch(standIn.operatorUrl);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe('status changes', () => {
  it.each([
    ['SUBMITTED', ['SUBMITTED', 'ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED', 'REJECTED']],
    ['ACKNOWLEDGED', ['ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED', 'REJECTED']],
    ['TEAM_DISPATCHED', ['TEAM_DISPATCHED', 'RESOLVED', 'REJECTED']],
    ['RESOLVED', []],
    ['REJECTED', []],
  ])('lead from %s only to %j', async (from, allowed) => {
    for (const to of SERVER_STATUSES) {
      const { id } = await standIn.addIncident();
      await standIn.setStatus(id, from, 'First');
      const refusal = await standIn.setStatus(id, to, 'Second').then(
        () => undefined,
        ({ message }) => message,
      );
      const { status, actions } = await read(id);
      expect([status, actions.length, refusal]).toEqual(
        allowed.includes(to) ? [to, 2, undefined] : [from, 1, expect.stringContaining(': 409 ')],
      );
    }
  });

  it('each get a later time than the last, and invent no skipped step', async () => {
    const { id } = await standIn.addIncident();
    await standIn.setStatus(id, 'TEAM_DISPATCHED', 'Crane sent');
    await standIn.setStatus(id, undefined, 'Five minutes away');
    const { createdAt, updatedAt, actions } = await read(id);

    expect(actions).toMatchObject(
      ['Crane sent', 'Five minutes away'].map((note) => ({ status: 'TEAM_DISPATCHED', note })),
    );
    expect(createdAt < actions[0].at && actions[0].at < actions[1].at).toBe(true);
    expect(updatedAt).toBe(actions[1].at);
  });

  it('are refused when empty, unknown, too long or for no incident', async () => {
    const { id } = await standIn.addIncident();
    await expect(standIn.setStatus(id, 'SUBMITTED', ' ')).rejects.toThrow(
      'Choose a later status, or write a note.',
    );
    await expect(standIn.setStatus(id, 'QUEUED')).rejects.toThrow(': 422 ');
    await expect(standIn.setStatus(id, 'RESOLVED', 'x'.repeat(501))).rejects.toThrow(
      'A note can be at most 500 characters.',
    );
    await expect(standIn.setStatus('nothing', 'RESOLVED')).rejects.toThrow(': 404 ');
    expect((await read(id)).actions).toEqual([]);
  });
});
