import { act, fireEvent, screen } from "@testing-library/react-native";

import { createHttpError } from "@dev/fakes/errors";
import solutions from "@dev/fakes/solutions.json";
import type { InitialRoute } from "@dev/launch-options";
import { pressButton, renderApp } from "@dev/testing/render-app";

const PHOTO_ROUTE: InitialRoute = {
  name: "LensResults",
  params: { photoUri: "file:///problem.jpg", mode: "homework" },
};
const QUIZ = solutions["x^2 - 5x = 6"].quiz;

async function solveTyped(problem: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Problem"), problem);
  await pressButton("Solve");
}

async function chooseOption(name: string | undefined): Promise<void> {
  const option = await screen.findByRole("radio", { name });
  await act(async () => fireEvent.press(option));
}

async function answerQuiz(wrongCount: number): Promise<void> {
  for (const [index, { options, correctIndex }] of QUIZ.entries()) {
    await chooseOption(
      options[index < wrongCount ? (correctIndex + 1) % options.length : correctIndex],
    );
    await pressButton(/Next question|See score/);
  }
}

test("a photographed problem shows its steps and a checked answer", async () => {
  await renderApp({ route: PHOTO_ROUTE });

  expect(await screen.findByText("Subtract 6 from both sides")).toBeOnTheScreen();
  expect(screen.getByText("Checked")).toBeOnTheScreen();
});

test("a corrected problem is sent as text in place of the photo", async () => {
  const { services } = await renderApp({ route: PHOTO_ROUTE });
  await pressButton("Edit problem");
  expect(screen.getByDisplayValue("x^2 - 5x = 6")).toBeOnTheScreen();

  await solveTyped("1/2 + 2/3");

  expect(await screen.findByText("≈ 1.166667")).toBeOnTheScreen();
  expect(services.api.analyzePhoto).toHaveBeenLastCalledWith(
    expect.objectContaining({ mode: "homework", text: "1/2 + 2/3", image: undefined }),
    expect.anything(),
  );
});

test("a doubtful reading is solved once the user confirms it unchanged", async () => {
  await renderApp({ route: PHOTO_ROUTE, settings: { lensResult: "unclear" } });
  await screen.findByDisplayValue("x^2 - 5x = 6");

  await pressButton("Solve");

  expect(await screen.findByText("Checked")).toBeOnTheScreen();
});

test("a symbol key inserts at the cursor", async () => {
  await renderApp({ route: { name: "Homework" } });
  const input = await screen.findByLabelText("Problem");
  fireEvent.changeText(input, "x = 9");
  fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: 1, end: 1 } } });

  await pressButton("Insert ²");

  expect(input).toHaveDisplayValue("x² = 9");
});

test("a photo without text offers typing", async () => {
  await renderApp({ route: PHOTO_ROUTE, settings: { lensResult: "empty" } });

  await pressButton("Type a problem");

  expect(screen.getByLabelText("Problem")).toHaveDisplayValue("");
});

test("a server without text recognition offers typing", async () => {
  const analyzePhoto = () =>
    Promise.reject(createHttpError(503, "text_recognition_not_configured"));
  await renderApp({ route: PHOTO_ROUTE, api: { analyzePhoto } });

  expect(await screen.findByText("This server can’t read photos")).toBeOnTheScreen();
});

test("a problem out of reach shows web links and no quiz", async () => {
  await renderApp({ route: { name: "Homework" } });

  await solveTyped("Why does a zipper split?");

  expect(await screen.findByText("From the web")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Test me" })).toBeNull();
});

test("Retry sends the typed problem again", async () => {
  const { changeSettings } = await renderApp({ route: { name: "Homework" } });
  await changeSettings({ forcedErrorStatus: 500 });
  await solveTyped("1/2 + 2/3");
  await screen.findByRole("button", { name: "Retry" });
  await changeSettings({ forcedErrorStatus: 0 });

  await pressButton("Retry");

  expect(await screen.findByText("≈ 1.166667")).toBeOnTheScreen();
});

test("a problem that failed can be edited", async () => {
  await renderApp({ route: { name: "Homework" }, settings: { forcedErrorStatus: 500 } });
  await solveTyped("1/2 + 2/3");

  await pressButton("Edit problem");

  expect(screen.getByLabelText("Problem")).toHaveDisplayValue("1/2 + 2/3");
});

test("a wrong option reveals the right one and the explanation", async () => {
  await renderApp({ route: PHOTO_ROUTE });
  await pressButton("Test me");
  const { options, correctIndex, explanation } = QUIZ[0]!;

  await chooseOption(options[(correctIndex + 1) % options.length]);

  expect(screen.getByText("Not quite")).toBeOnTheScreen();
  expect(
    screen.getByRole("radio", { name: `${options[correctIndex]}, right answer` }),
  ).toBeDisabled();
  expect(screen.getByText(explanation.split(": ")[0]!)).toBeOnTheScreen();
});

test("the quiz ends with the score", async () => {
  await renderApp({ route: PHOTO_ROUTE });
  await pressButton("Test me");

  await answerQuiz(1);

  expect(screen.getByText("2 of 3 correct")).toBeOnTheScreen();
});

test("New questions requests another round", async () => {
  const { services } = await renderApp({
    route: { name: "Quiz", params: { problem: "x^2 - 5x = 6", items: QUIZ } },
  });
  await answerQuiz(0);

  await pressButton("New questions");

  expect(await screen.findByText("Question 1 of 3")).toBeOnTheScreen();
  expect(services.api.analyzePhoto).toHaveBeenCalledTimes(1);
});

test("a calculation in the search box shows a card in place of No results", async () => {
  await renderApp({ route: { name: "Results", params: { query: "70 °F → °C" } } });

  await pressButton("Show steps");

  expect(screen.getByText("≈ 21.11111 °C")).toBeOnTheScreen();
  expect(screen.getByText("Find how the units relate")).toBeOnTheScreen();
  expect(screen.queryByText("No results")).toBeNull();
});
