import {OCCASION_TYPES} from '../model';
import {renderCoverSvg} from './renderCoverSvg';

it('draws a different pattern for each occasion', () => {
  const patterns = OCCASION_TYPES.map(
    type => renderCoverSvg(type, 'id').split('</defs>')[1],
  );

  expect(new Set(patterns).size).toBe(6);
});

it('defines and references the given gradient ID', () => {
  const svg = renderCoverSvg('wedding', 'second-cover');

  expect(svg).toContain('<linearGradient id="second-cover"');
  expect(svg).toContain('fill="url(#second-cover)"');
});
