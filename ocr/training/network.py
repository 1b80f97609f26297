"""The convolutional column classifier, and its export for ocr/src/digits/network.ts."""

from base64 import b64encode
from copy import deepcopy

import torch
from torch import Tensor, nn
from torch.nn.utils.fusion import fuse_conv_bn_eval

from labels import CHARACTERS, CLASS_COUNT, INPUT_HEIGHT

# The strides divide the width by this factor, so each output position classifies that many columns.
COLUMNS_PER_POSITION = 4
CONTEXT_CHANNEL_COUNT = 64
MAX_QUANTIZED_WEIGHT = 127


class Block(nn.Module):
    """Convolution, batch normalization, optional residual connection and ReLU."""

    def __init__(self, convolution: nn.Conv2d, is_residual: bool = False) -> None:
        super().__init__()
        self.convolution = convolution
        self.normalization = nn.BatchNorm2d(convolution.out_channels)
        self.is_residual = is_residual

    def forward(self, features: Tensor) -> Tensor:
        output = self.normalization(self.convolution(features))
        return torch.relu_(output + features if self.is_residual else output)


def create_context_block(dilation: int) -> Block:
    size = CONTEXT_CHANNEL_COUNT
    convolution = nn.Conv2d(size, size, (1, 3), 1, (0, dilation), (1, dilation), bias=False)
    return Block(convolution, is_residual=True)


class ColumnClassifier(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.blocks = nn.Sequential(
            Block(nn.Conv2d(1, 16, 4, stride=2, padding=1, bias=False)),
            Block(nn.Conv2d(16, 32, 3, stride=2, padding=1, bias=False)),
            Block(nn.Conv2d(32, 48, 3, stride=(2, 1), padding=1, bias=False)),
            Block(nn.Conv2d(48, CONTEXT_CHANNEL_COUNT, (INPUT_HEIGHT // 8, 1), bias=False)),
            *map(create_context_block, [1, 2, 4, 8, 2, 1]),
        )
        self.head = nn.Conv2d(CONTEXT_CHANNEL_COUNT, COLUMNS_PER_POSITION * CLASS_COUNT, 1)

    def forward(self, ink: Tensor) -> tuple[Tensor, list[Tensor]]:
        """Returns logits of shape (batch, width, CLASS_COUNT) and the output of each block."""
        features = ink
        activations = []
        for block in self.blocks:
            features = block(features)
            activations.append(features)
        logits = self.head(features).permute(0, 2, 3, 1).reshape(len(ink), -1, CLASS_COUNT)
        return logits, activations


def round_values(values: Tensor) -> list[float]:
    return [float(f"{value:.4g}") for value in values.tolist()]


def export_layer(convolution: nn.Conv2d, is_residual: bool, has_relu: bool) -> dict[str, object]:
    """Quantizes the weights to 8 bits, indexed by row, column, input and output channel."""
    filters = convolution.weight.detach().permute(0, 2, 3, 1).flatten(1)
    scales = filters.abs().amax(dim=1) / MAX_QUANTIZED_WEIGHT
    quantized_filters = (filters / scales[:, None]).round().to(torch.int8)
    geometry = {
        "kernelSize": convolution.kernel_size,
        "stride": convolution.stride,
        "padding": convolution.padding,
        "dilation": convolution.dilation,
    }
    return {
        **{name: {"x": x, "y": y} for name, (y, x) in geometry.items()},
        "isResidual": is_residual,
        "hasRelu": has_relu,
        "biases": round_values(convolution.bias),
        "scales": round_values(scales),
        "weights": b64encode(quantized_filters.T.numpy().tobytes()).decode(),
    }


def export_model(model: ColumnClassifier) -> dict[str, object]:
    model = deepcopy(model).eval()
    layers = []
    for block in model.blocks:
        convolution = fuse_conv_bn_eval(block.convolution, block.normalization)
        layers.append(export_layer(convolution, block.is_residual, has_relu=True))
    layers.append(export_layer(model.head, is_residual=False, has_relu=False))
    return {"inputHeight": INPUT_HEIGHT, "characters": CHARACTERS, "layers": layers}
