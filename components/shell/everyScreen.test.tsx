import { renderRouter, screen } from "expo-router/testing-library";

const SCREENS = [
  ["/", "American Black Duck"],
  ["/species/mallard", "Drake field marks"],
  ["/species/cackling-goose", "Mistaken for"],
  ["/compare/mallard", "Gadwall"],
  ["/compare/mallard/gadwall?view=hen", "Compare"],
  ["/identify", "Not sure"],
  ["/where-i-hunt", "Mississippi"],
  ["/cards", "Best score"],
  ["/study", "Which bird is this?"],
  ["/study-progress", "Drake: new"],
  ["/challenge?seed=7&flyways=central&version=1", "1 of 20"],
  ["/calls", "Bufflehead"],
  ["/log", "Not available yet"],
  ["/more", "Settings"],
  ["/settings", "Theme"],
  ["/credits", "Credits"],
  ["/no-such-page", "Nothing at this address"],
];

test.each(SCREENS)("%s opens on a phone", async (initialUrl, words) => {
  renderRouter("./app", { initialUrl });
  expect(await screen.findAllByText(words)).not.toHaveLength(0);
});
