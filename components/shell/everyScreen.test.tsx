import { renderRouter, screen } from "expo-router/testing-library";

const SCREENS = [
  ["/log", "Not available yet"],
  ["/more", "Settings"],
  ["/settings", "Theme"],
  ["/no-such-page", "Nothing at this address"],
];

test.each(SCREENS)("%s opens on a phone", async (initialUrl, words) => {
  renderRouter("./app", { initialUrl });
  expect(await screen.findAllByText(words)).not.toHaveLength(0);
});
