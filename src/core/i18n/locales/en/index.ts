import alarm from "./alarm.json";
import challenge from "./challenge.json";
import blockBlast from "./challenges/blockBlast.json";
import breakout from "./challenges/breakout.json";
import flappy from "./challenges/flappy.json";
import g2048 from "./challenges/g2048.json";
import lines from "./challenges/lines.json";
import math from "./challenges/math.json";
import minesweeper from "./challenges/minesweeper.json";
import password from "./challenges/password.json";
import shake from "./challenges/shake.json";
import snake from "./challenges/snake.json";
import sudoku from "./challenges/sudoku.json";
import tetris from "./challenges/tetris.json";
import ticTacToe from "./challenges/ticTacToe.json";
import common from "./common.json";
import errors from "./errors.json";
import history from "./history.json";
import notification from "./notification.json";
import purchase from "./purchase.json";
import ringing from "./ringing.json";
import settings from "./settings.json";
import time from "./time.json";

export const en = {
  alarm,
  challenge,
  common,
  errors,
  history,
  notification,
  purchase,
  ringing,
  settings,
  time,
  challenges: {
    blockBlast,
    breakout,
    flappy,
    g2048,
    lines,
    math,
    minesweeper,
    password,
    shake,
    snake,
    sudoku,
    tetris,
    ticTacToe,
  },
};
