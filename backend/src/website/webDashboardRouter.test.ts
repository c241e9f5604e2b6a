import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import { beforeAll, expect, it } from 'vitest';
import { createWebDashboardRouter } from './webDashboardRouter';

let scriptUrl: string;

beforeAll(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'finish-tally-dashboard-'));
  await mkdir(join(directory, '_expo'));
  await writeFile(join(directory, '_expo/index.js'), 'original');
  await writeFile(join(directory, '_expo/index.js.br'), brotliCompressSync('precompressed'));
  const server = express().use(createWebDashboardRouter(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  scriptUrl = `http://127.0.0.1:${server.address().port}/app/_expo/index.js`;

  return async () => {
    server.close();
    await rm(directory, { recursive: true });
  };
});

it("sends a script's Brotli copy to a browser that accepts Brotli", async () => {
  const response = await fetch(scriptUrl, { headers: { 'Accept-Encoding': 'gzip, deflate, br, zstd' } });

  expect(response.headers.get('Content-Type')).toMatch(/javascript/);
  expect(await response.text()).toBe('precompressed');
});

it('sends the original to any other browser', async () => {
  const response = await fetch(scriptUrl, { headers: { 'Accept-Encoding': 'gzip' } });

  expect(await response.text()).toBe('original');
});
