"""The training loop and the ONNX export of both networks."""

import argparse
import random
import time
from collections.abc import Callable, Iterator
from pathlib import Path

import cv2
import onnx
import torch
from torch import nn

MODEL_DIRECTORY = Path(__file__).parent.parent / "models"
CHECKPOINT_DIRECTORY = Path(__file__).parent / "build"
REPORT_STEP_COUNT = 250
WARMUP_STEP_COUNT = 100
DECAY_FRACTION = 0.6


def parse_arguments(default_step_count: int) -> argparse.Namespace:
    parser = argparse.ArgumentParser()
    parser.add_argument("--step-count", type=int, default=default_step_count)
    parser.add_argument("--learning-rate", type=float, default=0.003)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--checkpoint", type=Path, help="start from these weights")
    arguments = parser.parse_args()
    for set_seed in (random.seed, cv2.setRNGSeed, torch.manual_seed):
        set_seed(arguments.seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    return arguments


def build_convolution(input_count: int, output_count: int, stride=1, kernel_size=3, padding=1, dilation=1) -> nn.Module:
    convolution = nn.Conv2d(input_count, output_count, kernel_size, stride, padding, dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(output_count), nn.ReLU(inplace=True))


class Muon(torch.optim.Optimizer):
    """Momentum with orthogonalized updates. torch.optim.Muon rejects convolutions, and its bfloat16 is slow on a CPU."""

    def __init__(self, parameters, learning_rate: float):
        super().__init__(parameters, {"lr": learning_rate})

    @torch.no_grad()
    def step(self):
        [group] = self.param_groups
        for parameter in group["params"]:
            momentum = self.state[parameter].setdefault("momentum", torch.zeros_like(parameter))
            momentum.lerp_(parameter.grad, 0.1)
            matrix = parameter.grad.lerp(momentum, 0.9).flatten(1)
            matrix /= matrix.norm() + 1e-7
            # The Newton-Schulz iteration, with the coefficients of torch.optim.Muon.
            for _ in range(4):
                gram = matrix @ matrix.T
                matrix = 3.4445 * matrix + (-4.775 * gram + 2.0315 * gram @ gram) @ matrix
            parameter.mul_(1 - 0.05 * group["lr"])
            parameter.sub_(matrix.reshape(parameter.shape), alpha=0.2 * max(matrix.shape) ** 0.5 * group["lr"])


def train_network(
    name: str,
    network: nn.Module,
    losses: Iterator[torch.Tensor],
    export: Callable[[], None],
    arguments: argparse.Namespace,
) -> None:
    """Takes one step for each of `losses`. Saves a checkpoint and calls `export` at each report."""
    if arguments.checkpoint:
        network.load_state_dict(torch.load(arguments.checkpoint))
    network.to(memory_format=torch.channels_last)
    hidden_weights = [layer.weight for layer in network.modules() if isinstance(layer, nn.Conv2d) and layer.bias is None][1:]
    other_parameters = [parameter for parameter in network.parameters() if all(parameter is not weight for weight in hidden_weights)]
    optimizers = [Muon(hidden_weights, arguments.learning_rate), torch.optim.AdamW(other_parameters, arguments.learning_rate)]

    def get_rate_factor(step: int) -> float:
        return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / arguments.step_count) / DECAY_FRACTION)

    schedulers = [torch.optim.lr_scheduler.LambdaLR(optimizer, get_rate_factor) for optimizer in optimizers]
    CHECKPOINT_DIRECTORY.mkdir(exist_ok=True)
    loss_sum = 0.0
    for step, loss in zip(range(1, arguments.step_count + 1), losses):
        network.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        for updater in (*optimizers, *schedulers):
            updater.step()
        loss_sum += loss.item()
        if step % REPORT_STEP_COUNT == 0:
            print(f"step={step}, loss={loss_sum / REPORT_STEP_COUNT:.4f}, cpu_seconds={time.process_time():.0f}", flush=True)
            loss_sum = 0.0
            torch.save(network.state_dict(), CHECKPOINT_DIRECTORY / f"{name}.pt")
            export()


def export_network(name: str, network: nn.Module, dynamic_axes: dict[int, str]) -> None:
    """Writes an ONNX file whose weights are stored as float16, which halves its size, and computed as float32."""
    path = MODEL_DIRECTORY / f"{name}.onnx"
    example = (torch.zeros(1, 1, 32, 64),)
    names = {"input_names": ["pixels"], "output_names": ["probabilities"]}
    torch.onnx.export(network, example, path, **names, dynamic_axes={"pixels": dynamic_axes}, opset_version=17, dynamo=False)
    model = onnx.load(path)
    for weight in model.graph.initializer:
        if weight.data_type == onnx.TensorProto.FLOAT:
            stored_name = f"{weight.name}.float16"
            model.graph.node.insert(0, onnx.helper.make_node("Cast", [stored_name], [weight.name], to=onnx.TensorProto.FLOAT))
            weight.CopyFrom(onnx.numpy_helper.from_array(onnx.numpy_helper.to_array(weight).astype("float16"), stored_name))
    onnx.save(model, path)
    network.train()
