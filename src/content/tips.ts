export const TIP_CATEGORIES = ['planning', 'focus', 'exams', 'wellbeing'] as const;

interface Tip {
  id: string;
  category: (typeof TIP_CATEGORIES)[number];
  title: string;
  bodyMarkdown: string;
}

export const TIPS: Tip[] = [
  {
    id: 'write-it-down',
    category: 'planning',
    title: 'Write it down straight away',
    bodyMarkdown: `
Work feels impossible to forget when it is set. Three lessons later, it has gone. Catch it before you leave the room, on paper if phones aren’t allowed.

## Three things to catch

1. **What to do.** “Page 42, questions 1 to 8” beats “maths”.
2. **When it’s due.** Ask if you aren’t sure.
3. **What you need.** A book, a login, a partner.

## Have one list

Notes on your hand, in a chat and at the back of a book are easy to miss. Move them all to one place when you get home.

> **Try it today:** think back through each lesson. Is anything still only in your head?
`,
  },
  {
    id: 'plan-backwards',
    category: 'planning',
    title: 'Plan big work backwards',
    bodyMarkdown: `
A project that is due in three weeks never looks urgent until the last night. Start at the deadline and walk back to today.

## How to do it

1. Choose a finish day **two days before** the real one.
2. Ask what must happen just before that. Perhaps checking it.
3. Keep asking until you reach something you could do today.
4. Give each step a day.

## Keep steps small

A good step fits in one sitting and has a clear end. “Find three sources” is a step. “Do research” could last forever.

> **Try it today:** open your biggest assignment and add its first three steps.
`,
  },
  {
    id: 'weekly-look-ahead',
    category: 'planning',
    title: 'Look ahead once a week',
    bodyMarkdown: `
Busy weeks are much kinder when you see them coming. Choose a regular moment, such as Sunday after lunch, and give it ten minutes.

## Your ten minutes

- Tick off what is finished.
- Look at the next **two** weeks in the calendar.
- Find the days with more than one deadline.
- Think of sport, work and family plans that use up evenings.
- Pick one thing to start early.

## Leave a gap

Something always takes longer than you hoped. Keep one evening free to catch up. If you don’t need it, it’s yours.

> **Try it today:** find your busiest day in the next fortnight.
`,
  },
  {
    id: 'start-small',
    category: 'focus',
    title: 'Start with five minutes',
    bodyMarkdown: `
You don’t have to feel like working before you begin. The feeling often turns up afterwards.

## Make a small deal

1. Pick one tiny action, like reading the first question.
2. Set the timer for **five minutes**.
3. When it ends, choose: stop, or carry on.

Stopping is allowed. That is what makes the deal easy to take next time.

## If you still can’t start

You may not know what the task is asking. Write down exactly what confuses you, and take that question to a teacher or friend. That counts as starting.

> **Try it today:** give five minutes to the thing you have been avoiding.
`,
  },
  {
    id: 'one-thing',
    category: 'focus',
    title: 'Make distractions harder to reach',
    bodyMarkdown: `
Saying no to your phone every minute is tiring. It is easier to say no once, before you begin.

## Set up first

- Start the timer, then put the phone **across the room**.
- Close every tab you don’t need.
- Fetch water, pens and books now.
- Tell people nearby when you will be free.

## Park stray thoughts

Keep scrap paper beside you. When you remember a message to send or a thing to look up, write it there and go back to work. It will wait for your break.

> **Try it today:** notice what interrupts you first, and move it before the next session.
`,
  },
  {
    id: 'real-breaks',
    category: 'focus',
    title: 'Take breaks that help',
    bodyMarkdown: `
A good break is different from the work, and easy to come back from. A video that leads to another video is neither.

## Good things to do

- Stand up and stretch.
- Look out of a window at something far away.
- Have a drink or a snack.
- Step outside.

## Leave yourself a way back

Before you get up, write one line: **“Next I will…”** Then start the break timer. When you sit down again, you won’t have to work out where you were.

> **Try it today:** spend one whole break away from screens.
`,
  },
  {
    id: 'test-yourself',
    category: 'exams',
    title: 'Close the book and test yourself',
    bodyMarkdown: `
Reading your notes again makes them look familiar. An exam asks for something harder: finding the answer with the notes gone. So practise that.

## The blank page

1. Choose one topic and put your notes away.
2. Write or draw everything you remember.
3. Open the notes. Add what you missed in **another colour**.
4. Next time, begin with the coloured parts.

## It should feel like effort

Getting stuck doesn’t mean it is going badly. Each gap you find now is one that can’t surprise you in the exam.

> **Try it today:** explain your last lesson out loud, without looking.
`,
  },
  {
    id: 'spread-it-out',
    category: 'exams',
    title: 'Revise a little, many times',
    bodyMarkdown: `
What you learn in one long night fades fast. The same hours, spread over several days, stay with you longer.

## A simple pattern

Go back to a topic:

- the **next day**,
- a few days after that,
- and again a week later.

If it was easy, wait longer next time. If it was hard, come back sooner.

## Mix the questions

An exam doesn’t tell you which method to use. Once you know the basics, shuffle questions from different topics, so you practise choosing.

> **Try it today:** add a short weekly revision task for your next exam.
`,
  },
  {
    id: 'exam-day',
    category: 'exams',
    title: 'Have a plan for the exam room',
    bodyMarkdown: `
Decide how you will use the time before you walk in. Pack your bag the night before, and check the room and the start time.

## When it begins

1. Read the instructions. How many questions must you answer?
2. Share out your time by the **marks** for each question.
3. Start with one you can do.
4. If you are stuck, write what you know, mark the spot and move on.

## Before it ends

Check the back of every page. Return to the gaps. Show your working, because a good method can earn marks even when the answer is wrong.

> **Try it today:** do one past question against the clock.
`,
  },
  {
    id: 'sleep',
    category: 'wellbeing',
    title: 'Count sleep as study',
    bodyMarkdown: `
Your brain sorts and stores the day’s learning while you sleep. Staying up late borrows time from tomorrow, when everything will take longer.

## End the day on purpose

- Choose a **stopping time** before you start work.
- Write down what is left, so you don’t have to hold it in your head.
- Do something quiet before bed.
- Charge your phone out of reach.

## After a bad night

One poor night won’t wipe out what you know. Get some daylight, eat breakfast and go gently. If it keeps happening, tell someone at home or a doctor.

> **Try it today:** decide now when you will stop tonight.
`,
  },
  {
    id: 'falling-behind',
    category: 'wellbeing',
    title: 'When it all feels too much',
    bodyMarkdown: `
Everyone falls behind sometimes. You don’t need to fix it all today. You only need the next step.

## Make the pile smaller

1. Breathe out slowly, a few times.
2. List everything. A list has an end, and worry doesn’t.
3. Choose **one** thing that matters and is due soon.
4. Ask for more time on another. You could say: “I’m behind on this. Could I hand it in on Friday?”

## Don’t carry it alone

If the worry stays, or gets in the way of sleeping, eating or seeing friends, talk to someone you trust. A parent, teacher, counsellor or doctor will want to know.

> **Try it today:** tell one person how your work is really going.
`,
  },
  {
    id: 'disappointing-mark',
    category: 'wellbeing',
    title: 'Bounce back from a low mark',
    bodyMarkdown: `
A mark describes one piece of work on one day. It is fine to be disappointed. Give it a day, then look again with a pen in your hand.

## Sort the lost marks

- **I didn’t know it.** Go back to that topic.
- **I misread the question.** Underline the key words next time.
- **I made a slip.** Save a few minutes for checking.
- **I ran out of time.** Practise with a timer.

Work on the biggest group first. Notice what went well too, so you keep doing it.

> **Try it today:** ask your teacher, “What one change would help me most?”
`,
  },
];
