import { parseTemperature } from './temperatures';

describe('parseTemperature', () => {
  it.each([
    '38.9',
    '38,9',
    '38.9 °C',
    '38,9°',
    '38.9c',
    '38,9 Grad',
    '38.9℃',
    '٣٨٫٩',
    ' ３８．９ ',
  ])('reads %j as 38.9', (text) => {
    expect(parseTemperature(text)).toEqual({ celsius: 38.9 });
  });

  it.each([
    ['39', 39],
    ['39,', 39],
    ['36.55', 36.55],
    ['32', 32],
    ['43', 43],
  ])('reads %j as %d', (text, celsius) => {
    expect(parseTemperature(text)).toEqual({ celsius });
  });

  it.each([
    ['', 'temperatureUnreadable'],
    ['warm', 'temperatureUnreadable'],
    ['38 9', 'temperatureUnreadable'],
    ['38-39', 'temperatureUnreadable'],
    ['389', 'separatorMissing'],
    ['102', 'fahrenheit'],
    ['38 °F', 'fahrenheit'],
    ['3.89', 'temperatureImplausible'],
    ['31.9', 'temperatureImplausible'],
    ['43.1', 'temperatureImplausible'],
  ])('refuses %j with cause=%s', (text, cause) => {
    expect(parseTemperature(text)).toEqual({ cause });
  });
});
