import { readFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';

import { writeJson } from '@/export/json';
import type { ProjectDocument } from '@/project/records';
import { buildTimeline } from '@/timing/timeline';

import { across, touchOn, type Finger } from './touch';

export const SAMPLE_CUE = 'dev/sample-cue.json';

const PILL_FIELDS = ['Beat', 'Curve', 'Category', 'PPQ', 'Denominator', 'Form'];

type Fields = Record<string, string | number | boolean>;

/** Works the app by touch, finding things by the names that people see or hear. */
export class User {
  constructor(readonly page: Page) {}

  get dialog() {
    return this.page.getByRole('dialog');
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  pills(name: string) {
    return this.page.getByRole('radiogroup', { name, exact: true }).getByRole('radio');
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  alert(text: string | RegExp) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  tile(name: 'Duration' | 'BPM range' | 'PPQ') {
    return this.page.getByTestId(name);
  }

  async sees(text: string | RegExp) {
    await expect(this.text(text)).toBeVisible();
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).tap();
  }

  async tab(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async closed() {
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  async closeWith(...names: string[]) {
    await this.tap(...names);
    await this.closed();
  }

  /** Opens a fresh install and accepts the notice. */
  async start() {
    await this.page.goto('/');
    await this.closeWith('I understand');
  }

  /** Loads project files, and ends on the Map of the last. */
  async load(...projects: (ProjectDocument | string)[]) {
    await this.page.goto('/load');
    await this.page.getByLabel('Project JSON').setInputFiles(
      projects.map((project, index) => ({
        name: `${index}.json`,
        mimeType: 'application/json',
        buffer:
          typeof project === 'string'
            ? readFileSync(project)
            : Buffer.from(writeJson(buildTimeline(project))),
      })),
    );
    await this.tile('Duration').waitFor({ timeout: 120_000 });
  }

  async fill(fields: Fields) {
    for (const [name, value] of Object.entries(fields)) {
      if (typeof value === 'boolean')
        await this.page.getByRole('checkbox', { name }).setChecked(value);
      else if (PILL_FIELDS.includes(name))
        await this.pills(name).getByText(String(value), { exact: true }).tap();
      else await this.field(name).fill(String(value));
    }
  }

  async save(fields: Fields = {}) {
    await this.fill(fields);
    await this.closeWith('Save');
  }

  async create(fields: Fields) {
    await this.tap(/^(Create|New project)$/);
    await this.save(fields);
  }

  async beginAdding(kind: 'tempo' | 'meter' | 'marker', fields: Fields = {}) {
    await this.tab(kind === 'marker' ? 'Markers' : 'Events');
    await this.tap(`Add ${kind}`);
    await this.fill(fields);
  }

  async add(kind: 'tempo' | 'meter' | 'marker', fields: Fields) {
    await this.beginAdding(kind, fields);
    await this.save();
  }

  async share() {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap('Share')]);
    return {
      name: download.suggestedFilename(),
      text: readFileSync(await download.path(), 'utf8'),
    };
  }

  async gesture(target: Locator, ...fingers: Finger[]) {
    const stroke = await touchOn(target);
    // Resting before the lift avoids a fling, which the next tap would only stop.
    await stroke(fingers, { moveMs: 300, restMs: 150 });
  }

  async swipeAway(row: RegExp) {
    await this.gesture(this.button(row), across(0.9, 0.2));
  }

  sql(statement: string) {
    return this.page.evaluate((text) => barwright.sql(text), statement);
  }
}
