import { projectOf } from '../support/projects';
import { SAMPLE_CUE, type User } from './user';

const LONG_NAME =
  '7M41 The Very Long Walk Back Through the Ruined Harbour at Dawn, Alternate (v12)';

const TROUBLED = projectOf({
  name: LONG_NAME,
  meter: ['1 4/4', '3 3/4', '6 13/16'],
  tempo: ['1 132.55 linear', '5 38.25', '12 90'],
  markers: [
    ['3.4', 'Door slam', 'Tutti'],
    ...['5', '5', '5.2', '5.2.10', '5.3'].map((position) => [
      position,
      LONG_NAME.slice(0, 60),
      LONG_NAME,
      'editorial',
    ]),
  ],
});

/** From a fresh install, visits every screen, sheet and dialog, and calls `look` at each. */
export async function tour(user: User, look: (name: string) => Promise<void>) {
  async function visit(name: string, ...taps: (string | RegExp)[]) {
    await user.tap(...taps);
    // Long enough for one overlay to leave and the next to arrive.
    await user.page.waitForTimeout(600);
    await look(name);
  }
  async function visitTabs(state: string) {
    for (const tab of ['Map', 'Events', 'Markers', 'Audit']) {
      await user.tab(tab);
      await visit(`${tab.toLowerCase()}${state}`);
    }
  }
  async function open(path: string, text: string, name: string) {
    await user.page.goto(path);
    await user.sees(text);
    await visit(name);
  }

  await open('/', 'planning aids', 'notice');
  await visit('projects-empty', 'I understand');
  await visit('app-menu', 'Menu');
  await visit('new-project', 'About Barwright', 'I understand', 'Create');
  await user.save({ Name: '1M1 Main Title' });
  await visitTabs('-empty');

  await user.load(SAMPLE_CUE);
  await visitTabs('');
  await visit('export', 'Export');
  await visit('export-json', /^Project JSON/);
  await visit('export-csv', 'Back to formats', /^Events CSV/);
  await user.closeWith('Close');
  await user.beginAdding('tempo', { Bar: 49, BPM: 120 });
  await visit('tempo-editor');
  await user.fill({ BPM: 500 });
  await visit('field-error');
  await visit('discard', 'Cancel');
  await user.closeWith('Discard');
  await user.beginAdding('meter', { Bar: 24, Numerator: 3, 'This bar only': true });
  await visit('meter-editor');

  await user.load(TROUBLED);
  await visit('add-menu', 'Add at the cursor');
  await visit('marker-editor', 'Add marker');
  await visit('crowd', 'Cancel', /markers, from 5\.1\.0/);
  await user.closeWith('Zoom in here');
  await visit('map-zoomed');
  await user.tap('Fit the whole piece');
  await visitTabs('-troubled');
  await visit('stranded-editor', /^Fail: Door slam/);
  await visit('toast', 'Delete');
  await visit('workspace-menu', 'Dismiss', 'Project menu');
  await user.tap('Edit project');
  await user.fill({ PPQ: 24, Length: 4 });
  await visit('edit-project');
  await user.closeWith('Cancel', 'Discard');
  await visit('export-troubled', 'Export', /^Events CSV/);
  await user.fill({ 'Include notes': false });
  await visit('export-choices');
  await user.closeWith('Close');

  await open('/', '3 projects', 'projects');
  await visit('project-menu', /^Actions for 7M41/);
  await visit('rename', 'Rename');
  await visit('confirm-delete', 'Cancel', /^Actions for 7M41/, 'Delete');
  await open('/project/gone', 'Project not found', 'dead-end');
  await open('/no/such/place', 'Nothing here', 'unknown-route');
  await user.sql('PRAGMA user_version = 99');
  await open('/', 'needs an update', 'open-failure');
}
