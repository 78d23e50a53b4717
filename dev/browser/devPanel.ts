import type { DevControls } from "./devControls";

const PANEL_STYLE = `position: fixed; top: 0; left: 50%; transform: translateX(-50%); z-index: 10000;
  max-width: 280px; padding: 2px 10px; border-radius: 0 0 8px 8px; background: #fde68a; color: #000;
  font: 12px/2 sans-serif`;
const BUTTON_STYLE = "margin: 2px; padding: 0 8px; border: 1px solid; border-radius: 4px";
const REMINDER_POLL_INTERVAL_MS = 1000;

function createElement(
  tagName: string,
  style: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createButton(label: string, onClick: () => unknown): HTMLElement {
  const button = createElement("button", BUTTON_STYLE, label);
  button.addEventListener("click", onClick);
  return button;
}

function createCheckbox(label: string, onChange: (isChecked: boolean) => void): HTMLElement {
  const input = Object.assign(document.createElement("input"), { type: "checkbox" });
  input.addEventListener("change", () => onChange(input.checked));
  return createElement("label", "display: block", input, ` ${label}`);
}

function createMenu(controls: DevControls): HTMLElement {
  const { cameraRoll, lifecycle, links, network, photoPicker, reminders } = controls.services;
  return createElement(
    "details",
    "",
    createElement("summary", "cursor: pointer; line-height: 1.2", "Dev"),
    createButton("Sign in with sample data", async () => {
      await controls.signInTestOwner({});
      location.assign("/");
    }),
    createButton("+15 minutes", () => controls.advanceClock(15)),
    createButton("+1 day", () => controls.advanceClock(24 * 60)),
    createCheckbox("Offline", (isChecked) => (network.isAirplaneMode = isChecked)),
    createCheckbox("No Instagram app", (isChecked) => (links.isInstagramInstalled = !isChecked)),
    createCheckbox("Deny notifications", (isChecked) => {
      reminders.system.permission = isChecked ? "denied" : "granted";
      lifecycle.emitForeground();
    }),
    createCheckbox("Deny camera and photos", (isChecked) => {
      photoPicker.deniedSources = isChecked ? ["camera", "library"] : [];
      cameraRoll.isPermissionDenied = isChecked;
    }),
  );
}

/** Stands in for the other app that a link opens. */
function createLinkNotice({ services }: DevControls): HTMLElement {
  const notice = createElement("div", "overflow-wrap: anywhere");
  services.links.onOpen = (url) =>
    notice.replaceChildren(
      `Opened ${url} `,
      createButton("Return to Rollcue", () => {
        notice.replaceChildren();
        services.lifecycle.emitForeground();
      }),
    );
  return notice;
}

/** Stands in for the notification center. */
function createReminderList({ services: { reminders } }: DevControls): HTMLElement {
  const list = createElement("div", "");
  let renderedIds = "";
  setInterval(() => {
    const deliveredReminders = reminders.fireDueReminders();
    const deliveredIds = deliveredReminders.map(({ id }) => id).join();
    if (deliveredIds === renderedIds) {
      return;
    }
    renderedIds = deliveredIds;
    list.replaceChildren(
      ...deliveredReminders.map(({ id, payload }) =>
        createElement(
          "div",
          "",
          `${payload.title} `,
          createButton("Open", () => reminders.tapReminder(id)),
          createButton("Later", () => reminders.tapSnooze(id)),
        ),
      ),
    );
  }, REMINDER_POLL_INTERVAL_MS);
  return list;
}

/** Adds the controls for what a phone would do, outside the app's own view tree. */
export function mountDevPanel(controls: DevControls): void {
  const sections = [createMenu(controls), createLinkNotice(controls), createReminderList(controls)];
  document.body.append(createElement("aside", PANEL_STYLE, ...sections));
}
