import { keepTogether } from '../keepTogether';

test.each([
    ['Swim 6 × 200 in Z3', 'Swim 6_×_200 in Z3'],
    ['1,500 m in 1 h 5 min', '1,500_m in 1_h 5_min'],
    ['2 s per 100 quicker, at ≈ 1:40 /100 yd', '2_s per_100 quicker, at ≈_1:40_/100_yd'],
    ['3 swims on 8 May, 100 free on 2:40', '3 swims on 8 May, 100_free on_2:40'],
])('%s', (text, joined) => {
    expect(keepTogether(text).replaceAll('\u00A0', '_')).toBe(joined);
});
