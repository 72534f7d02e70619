import { html } from "./html";

test("escapes markup and quotes in a value", () => {
  const name = `<i class="a">Tom & Jo's</i>`;

  expect(String(html`<b>${name}</b>`)).toBe(
    "<b>&lt;i class=&quot;a&quot;&gt;Tom &amp; Jo&#39;s&lt;/i&gt;</b>",
  );
});

test("does not escape a nested template again", () => {
  const items = ["a&b", "c"].map((text) => html`<i>${text}</i>`);

  expect(String(html`<b>${items}</b>`)).toBe("<b><i>a&amp;b</i><i>c</i></b>");
});

test("renders 0 but not null, undefined or false", () => {
  expect(String(html`<b>${[null, undefined, false, 0]}</b>`)).toBe("<b>0</b>");
});
